import type { AudioRecorder, RecordingProgress } from '@tebdila/mobile/src/services/media-services';

const PROGRESS_INTERVAL_MS = 100;
/** Covers a whole progress interval at 48 kHz, so that no peak is missed. */
const LEVEL_SAMPLE_COUNT = 8192;

type StopCapture = () => Promise<{ blob: Blob; durationMs: number }>;

async function startCapture(onProgress: (progress: RecordingProgress) => void): Promise<StopCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: LEVEL_SAMPLE_COUNT });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream);
  const recordedBlob = new Promise<Blob>(resolve =>
    recorder.addEventListener('dataavailable', event => resolve(event.data)),
  );
  const startTimeMs = performance.now();
  recorder.start();

  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onProgress({ elapsedMs: performance.now() - startTimeMs, level: Math.min(1, Math.max(0, ...samples)) });
  }, PROGRESS_INTERVAL_MS);

  return async () => {
    const durationMs = performance.now() - startTimeMs;
    clearInterval(timer);
    recorder.stop();
    stream.getTracks().forEach(track => track.stop());
    await audioContext.close();
    return { blob: await recordedBlob, durationMs };
  };
}

export function createBrowserAudioRecorder(): AudioRecorder {
  let stopCapture: StopCapture | undefined;
  return {
    async startRecording(onProgress) {
      stopCapture = await startCapture(onProgress);
    },
    async stopRecording() {
      if (!stopCapture) {
        throw new Error('stopRecording was called without a recording in progress');
      }
      const { blob, durationMs } = await stopCapture();
      stopCapture = undefined;
      const { convertToAac } = await import('./aac-conversion');
      return { uri: URL.createObjectURL(await convertToAac(blob)), durationMs };
    },
    async cancelRecording() {
      await stopCapture?.();
      stopCapture = undefined;
    },
  };
}
