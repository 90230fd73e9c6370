import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer, PlaybackListener } from '../media-services';

const PROGRESS_INTERVAL_SEC = 0.1;

type Sound = ReturnType<typeof createSound>;

interface Playback {
  sound: Sound;
  /** Settles when the file has loaded or failed. */
  startResult: Promise<unknown>;
}

/** Each playback has its own `Sound`, so that a slow download cannot replace a later playback. */
function createPlayback(uri: string, listener: PlaybackListener): Playback {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
  sound.addPlaybackEndListener(() => listener.onEnd());
  return { sound, startResult: sound.startPlayer(uri) };
}

async function releasePlayback({ sound }: Playback): Promise<void> {
  sound.removePlayBackListener();
  sound.removePlaybackEndListener();
  await sound.stopPlayer();
}

export function createAudioPlayer(): AudioPlayer {
  let currentPlayback: Playback | undefined;

  async function replacePlayback(nextPlayback: Playback | undefined): Promise<void> {
    const previousPlayback = currentPlayback;
    currentPlayback = nextPlayback;
    if (previousPlayback) {
      await releasePlayback(previousPlayback);
    }
  }

  /** The library rejects a command while the file is loading. */
  async function runAfterLoading(command: (sound: Sound) => Promise<unknown>): Promise<void> {
    const playback = currentPlayback;
    await Promise.allSettled([playback?.startResult]);
    if (playback && playback === currentPlayback) {
      await command(playback.sound);
    }
  }

  return {
    async startPlayback(uri, listener) {
      const playback = createPlayback(uri, listener);
      await Promise.allSettled([playback.startResult, replacePlayback(playback)]);
      if (playback === currentPlayback) {
        await playback.startResult;
      } else {
        // It was stopped while loading. Android then rejects the start, and iOS plays the file regardless.
        await releasePlayback(playback);
      }
    },
    pausePlayback: () => runAfterLoading(sound => sound.pausePlayer()),
    resumePlayback: () => runAfterLoading(sound => sound.resumePlayer()),
    seekPlayback: positionMs => runAfterLoading(sound => sound.seekToPlayer(positionMs)),
    stopPlayback: () => replacePlayback(undefined),
  };
}
