import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import { createSound, type AudioSet } from 'react-native-nitro-sound';

import type { AudioRecorder, RecordingProgress } from '../media-services';
import { deleteFileIfExists } from './file-storage';

/** The format is the library's default on both platforms, AAC in MP4. Two minutes take about 480 kB. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DB = -50;

interface Recording {
  path: string;
  /** Settles when the native recorder has started or failed. */
  startResult: Promise<unknown>;
  stopRecorder: AudioRecorder['stopRecording'];
}

function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

function createRecording(onProgress: (progress: RecordingProgress) => void): Recording {
  const sound = createSound();
  const path = `${CachesDirectoryPath}/${nanoid()}.m4a`;
  let durationMs = 0;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DB }) => {
    durationMs = currentPosition;
    onProgress({ elapsedMs: currentPosition, level: convertDecibelsToLevel(currentMetering) });
  });
  const startResult = sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);

  return {
    path,
    startResult,
    async stopRecorder() {
      // The library ignores a stop that precedes the end of its start, which would leave the microphone open.
      await startResult;
      sound.removeRecordBackListener();
      return { uri: await sound.stopRecorder(), durationMs };
    },
  };
}

export function createAudioRecorder(): AudioRecorder {
  let currentRecording: Recording | undefined;

  function detachRecording(): Recording | undefined {
    const recording = currentRecording;
    currentRecording = undefined;
    return recording;
  }

  return {
    async startRecording(onProgress) {
      currentRecording = createRecording(onProgress);
      await currentRecording.startResult;
    },

    async stopRecording() {
      const recording = detachRecording();
      if (!recording) {
        throw new Error('stopRecording was called without a recording in progress');
      }
      return recording.stopRecorder();
    },

    async cancelRecording() {
      const recording = detachRecording();
      if (recording) {
        // Android rejects a stop that precedes the first encoded frame. The file is discarded in either case.
        await Promise.allSettled([recording.stopRecorder()]);
        await deleteFileIfExists(recording.path);
      }
    },
  };
}
