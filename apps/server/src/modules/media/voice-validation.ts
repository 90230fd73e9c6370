import { DomainError } from '@tebdila/domain/errors';
import { MAX_VOICE_DURATION_SEC } from '@tebdila/domain/limits';
import { parseBuffer } from 'music-metadata';

import type { VoiceFormat } from './file-formats';

/** Encoder padding and the latency of stopping a recorder both lengthen a recording that ends at the limit. */
const DURATION_TOLERANCE_SEC = 1;

function throwCorruptVoiceError(): never {
  throw new DomainError('voice_corrupt', 'file is a truncated or corrupt recording');
}

/** Returns the duration in whole seconds, from 1 to the limit. Throws unless `contents` is AAC audio within it. */
export async function validateVoice(contents: Buffer, fileFormat: VoiceFormat): Promise<number> {
  const { format } = await parseBuffer(
    contents,
    { path: `voice.${fileFormat}` },
    { duration: true, skipCovers: true },
  ).catch(throwCorruptVoiceError);
  if (format.hasVideo) {
    throw new DomainError('voice_not_aac', 'file has a video track, expected AAC audio only');
  }
  if (!format.codec || !format.duration) {
    throwCorruptVoiceError();
  }
  if (!format.codec.includes('AAC')) {
    throw new DomainError('voice_not_aac', `file has codec "${format.codec}", expected AAC`);
  }
  if (format.duration >= MAX_VOICE_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw new DomainError(
      'voice_too_long',
      `file lasts ${format.duration.toFixed(1)} s, expected at most ${MAX_VOICE_DURATION_SEC} s`,
    );
  }
  return Math.min(Math.max(Math.round(format.duration), 1), MAX_VOICE_DURATION_SEC);
}
