import type { Unsubscribe } from '../../services/device-services';
import type { AudioPlayer } from '../../services/media-services';

/** `key` identifies the message, whose `uri` changes from a file to a URL when it is delivered. */
interface VoiceTrack {
  key: string;
  uri: string;
}

interface Playback {
  key: string;
  positionMs: number;
  isPlaying: boolean;
}

/** Plays one voice message at a time. */
export interface VoicePlayer {
  subscribe: (listener: () => void) => Unsubscribe;
  /** Returns null unless the track `key` is playing or paused. */
  getPlayback: (key: string) => Playback | null;
  togglePlayback: (track: VoiceTrack) => void;
  /** Starts `track` if it is not the current one. */
  seekPlayback: (track: VoiceTrack, positionMs: number) => void;
  stopPlayback: () => void;
}

export function createVoicePlayer(audioPlayer: AudioPlayer, onFailure: () => void): VoicePlayer {
  const listeners = new Set<() => void>();
  let playback: Playback | null = null;

  function setPlayback(nextPlayback: Playback | null): void {
    playback = nextPlayback;
    listeners.forEach(listener => listener());
  }

  /** Ignores the late events of a track that another has replaced. */
  function updatePlayback(key: string, changes: Partial<Playback> | null): void {
    if (playback?.key === key) {
      setPlayback(changes && { ...playback, ...changes });
    }
  }

  function handleFailure(key: string): void {
    if (playback?.key === key) {
      setPlayback(null);
      onFailure();
    }
  }

  async function startTrack({ key, uri }: VoiceTrack, startPositionMs: number): Promise<void> {
    setPlayback({ key, positionMs: startPositionMs, isPlaying: true });
    await audioPlayer.startPlayback(uri, {
      onProgress: positionMs => updatePlayback(key, { positionMs }),
      onEnd: () => updatePlayback(key, null),
    });
    if (startPositionMs > 0 && playback?.key === key) {
      await audioPlayer.seekPlayback(startPositionMs);
    }
  }

  function toggleTrack(track: VoiceTrack): Promise<void> {
    if (playback?.key !== track.key) {
      return startTrack(track, 0);
    }
    const isPlaying = !playback.isPlaying;
    updatePlayback(track.key, { isPlaying });
    return isPlaying ? audioPlayer.resumePlayback() : audioPlayer.pausePlayback();
  }

  function seekTrack(track: VoiceTrack, positionMs: number): Promise<void> {
    if (playback?.key !== track.key) {
      return startTrack(track, positionMs);
    }
    updatePlayback(track.key, { positionMs });
    return audioPlayer.seekPlayback(positionMs);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getPlayback: key => (playback?.key === key ? playback : null),
    togglePlayback: track => void toggleTrack(track).catch(() => handleFailure(track.key)),
    seekPlayback: (track, positionMs) =>
      void seekTrack(track, positionMs).catch(() => handleFailure(track.key)),
    stopPlayback() {
      if (playback) {
        setPlayback(null);
        audioPlayer.stopPlayback().catch(onFailure);
      }
    },
  };
}
