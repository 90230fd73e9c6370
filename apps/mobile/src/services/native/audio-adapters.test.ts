import { unlink } from '@dr.pogodin/react-native-fs';
import { createSound } from 'react-native-nitro-sound';

import { createAudioPlayer } from './audio-player';
import { createAudioRecorder } from './audio-recorder';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  unlink: jest.fn(),
}));

const VOICE_URI = 'file:///cache/voice.m4a';

let sound;

/** Returns an object whose every method is a mock function. */
function createMockSound() {
  return new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
}

function deferResult(mockFunction) {
  const deferred = {};
  mockFunction.mockReturnValue(
    new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject })),
  );
  return deferred;
}

function emitEvent(addListener, event) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

beforeEach(() => {
  jest.resetAllMocks();
  sound = createMockSound();
  createSound.mockReturnValueOnce(sound).mockImplementation(createMockSound);
});

describe('audio recorder', () => {
  const onProgress = jest.fn();
  let recorder;

  beforeEach(() => {
    recorder = createAudioRecorder();
  });

  it('records mono at 32 kbit/s into the cache directory', async () => {
    await recorder.startRecording(onProgress);

    expect(sound.startRecorder).toHaveBeenCalledWith(
      expect.stringMatching(/^\/cache\/.+\.m4a$/),
      { AudioChannels: 1, AudioSamplingRate: 22_050, AudioEncodingBitRate: 32_000 },
      true,
    );
  });

  it.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('reports %d dB as level %d', async (currentMetering, level) => {
    await recorder.startRecording(onProgress);

    emitEvent(sound.addRecordBackListener, { currentPosition: 300, currentMetering });

    expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 300, level });
  });

  it('returns the file with its duration', async () => {
    sound.stopRecorder.mockResolvedValue(VOICE_URI);
    await recorder.startRecording(onProgress);
    emitEvent(sound.addRecordBackListener, { currentPosition: 10_000 });

    expect(await recorder.stopRecording()).toEqual({ uri: VOICE_URI, durationMs: 10_000 });
  });

  it('rejects when the microphone is denied', async () => {
    sound.startRecorder.mockRejectedValue(new Error('Recording permission denied'));

    await expect(recorder.startRecording(onProgress)).rejects.toThrow('permission denied');
  });

  it('rejects a stop without a recording', async () => {
    await expect(recorder.stopRecording()).rejects.toThrow('without a recording in progress');
  });

  it('defers a stop until the recorder has started', async () => {
    const start = deferResult(sound.startRecorder);
    const results = Promise.all([recorder.startRecording(onProgress), recorder.stopRecording()]);
    expect(sound.stopRecorder).not.toHaveBeenCalled();

    start.resolve();
    await results;

    expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
  });

  it('deletes a cancelled recording even if the stop fails', async () => {
    sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
    await recorder.startRecording(onProgress);
    const [recordingPath] = sound.startRecorder.mock.lastCall;

    await recorder.cancelRecording();

    expect(unlink).toHaveBeenCalledWith(recordingPath);
  });
});

describe('audio player', () => {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  let player;

  beforeEach(() => {
    player = createAudioPlayer();
  });

  it('reports the position', async () => {
    await player.startPlayback(VOICE_URI, listener);

    emitEvent(sound.addPlayBackListener, { currentPosition: 1200 });

    expect(listener.onProgress).toHaveBeenCalledWith(1200);
  });

  it('reports the end', async () => {
    await player.startPlayback(VOICE_URI, listener);

    emitEvent(sound.addPlaybackEndListener, {});

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it('stops the previous playback', async () => {
    await player.startPlayback(VOICE_URI, listener);

    await player.startPlayback(VOICE_URI, listener);

    expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
  });

  it('rejects when the download times out', async () => {
    sound.startPlayer.mockRejectedValue(new Error('The request timed out'));

    await expect(player.startPlayback(VOICE_URI, listener)).rejects.toThrow('timed out');
  });

  it('stops a file that finishes loading after stopPlayback', async () => {
    const start = deferResult(sound.startPlayer);
    const startResult = player.startPlayback(VOICE_URI, listener);
    await player.stopPlayback();
    sound.stopPlayer.mockClear();

    start.resolve();
    await startResult;

    expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
  });

  it('ignores the rejection of a start that stopPlayback cancelled', async () => {
    const start = deferResult(sound.startPlayer);
    const startResult = player.startPlayback(VOICE_URI, listener);
    await player.stopPlayback();

    start.reject(new Error('Player start was superseded'));

    await expect(startResult).resolves.toBeUndefined();
  });

  it('defers a seek until the file has loaded', async () => {
    const start = deferResult(sound.startPlayer);
    const results = Promise.all([player.startPlayback(VOICE_URI, listener), player.seekPlayback(4000)]);
    expect(sound.seekToPlayer).not.toHaveBeenCalled();

    start.resolve();
    await results;

    expect(sound.seekToPlayer).toHaveBeenCalledWith(4000);
  });
});
