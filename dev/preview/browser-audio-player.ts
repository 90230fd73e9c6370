import type { AudioPlayer } from '@tebdila/mobile/src/services/media-services';

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  let startResult = Promise.resolve();
  return {
    startPlayback(uri, listener) {
      audio.src = uri;
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      startResult = audio.play();
      return startResult;
    },
    async pausePlayback() {
      // A pause while the file loads would reject the start.
      await startResult;
      audio.pause();
    },
    resumePlayback: () => audio.play(),
    seekPlayback(positionMs) {
      audio.currentTime = positionMs / 1000;
      return Promise.resolve();
    },
    stopPlayback() {
      audio.ontimeupdate = null;
      return Promise.resolve(audio.pause());
    },
  };
}
