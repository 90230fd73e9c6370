import { MAX_VOICE_DURATION_SEC } from '@tebdila/domain/limits';

import type { DeviceServices } from '../../services/device-services';
import type { RecordingProgress } from '../../services/media-services';
import type { OutboxContent } from '../outbox/outbox-slice';

const MIN_DURATION_MS = 700;
/** Below the limit, because the recorder reports and stops with a delay. */
const AUTOMATIC_STOP_MS = MAX_VOICE_DURATION_SEC * 1000 - 400;
const WAVEFORM_LEVEL_COUNT = 28;

/** `hold` ends when the finger lifts. `handsFree` ends with a button. */
export type RecordingMode = 'hold' | 'handsFree';
export type RecordingState = RecordingProgress & { mode: RecordingMode };

interface RecorderListener {
  onStateChange: (state: RecordingState | null) => void;
  onRecorded: (content: OutboxContent) => void;
  onFailure: (cause: 'denied' | 'tooShort' | 'recordingFailed') => void;
}

/** Each method does nothing in a state to which it does not apply. */
export interface VoiceRecorder {
  startRecording: (mode: RecordingMode) => void;
  finishRecording: () => void;
  cancelRecording: () => void;
}

/** Reduces `levels` to the peak of each of `WAVEFORM_LEVEL_COUNT` equal intervals. */
function summarizeLevels(levels: number[]): number[] {
  const intervalLength = levels.length / WAVEFORM_LEVEL_COUNT;
  return Array.from({ length: WAVEFORM_LEVEL_COUNT }, (_, index) => {
    const interval = levels.slice(
      Math.floor(index * intervalLength),
      Math.ceil((index + 1) * intervalLength),
    );
    return Number(Math.max(0, ...interval).toFixed(2));
  });
}

export function createVoiceRecorder(
  { audioRecorder, crashReporter, fileStorage, permissions }: DeviceServices,
  listener: RecorderListener,
): VoiceRecorder {
  /** Defined from the start of a recording until its file is stored or deleted. */
  let requestStop: ((outcome: 'finish' | 'cancel') => void) | undefined;

  async function recordMessage(mode: RecordingMode): Promise<void> {
    // A stop can be requested while the permission prompt is open or the recorder is starting.
    const stopRequest = new Promise<'finish' | 'cancel'>(resolve => {
      requestStop = resolve;
    });
    if ((await permissions.requestPermission('microphone')) !== 'granted') {
      listener.onFailure('denied');
      return;
    }

    const levels: number[] = [];
    let elapsedMs = 0;
    listener.onStateChange({ mode, elapsedMs, level: 0 });
    await audioRecorder.startRecording(progress => {
      elapsedMs = progress.elapsedMs;
      levels.push(progress.level);
      listener.onStateChange({ mode, ...progress });
      if (elapsedMs >= AUTOMATIC_STOP_MS) {
        requestStop?.('finish');
      }
    });

    if ((await stopRequest) === 'cancel') {
      await audioRecorder.cancelRecording();
      return;
    }
    if (elapsedMs < MIN_DURATION_MS) {
      await audioRecorder.cancelRecording();
      listener.onFailure('tooShort');
      return;
    }
    const { uri, durationMs } = await audioRecorder.stopRecording();
    listener.onRecorded({
      type: 'voice',
      fileName: await fileStorage.importFile(uri, 'm4a'),
      durationSec: Math.min(Math.round(durationMs / 1000), MAX_VOICE_DURATION_SEC),
      levels: summarizeLevels(levels),
    });
  }

  return {
    startRecording(mode) {
      if (requestStop) {
        return;
      }
      recordMessage(mode)
        .catch((error: unknown) => {
          crashReporter.reportError(error);
          listener.onFailure('recordingFailed');
        })
        .finally(() => {
          requestStop = undefined;
          listener.onStateChange(null);
        });
    },
    finishRecording: () => requestStop?.('finish'),
    cancelRecording: () => requestStop?.('cancel'),
  };
}
