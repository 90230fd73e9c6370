import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

registerAacEncoder();

/** Chromium records Opus and cannot encode AAC, which is what a phone records. */
export async function convertToAac(recording: Blob): Promise<Blob> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BlobSource(recording), formats: ALL_FORMATS }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    audio: { codec: 'aac', numberOfChannels: 1, bitrate: 32_000 },
  });
  await conversion.execute();
  return new Blob(target.buffer ? [target.buffer] : [], { type: 'audio/mp4' });
}
