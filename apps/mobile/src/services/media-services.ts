/** A file in a directory that the operating system may clear. `FileStorage.importFile` makes it durable. */
export interface TemporaryPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoService {
  /** Resolves with an empty array when the user cancels. Needs no permission. */
  pickPhotos(options: { maxCount: number }): Promise<TemporaryPhoto[]>;
  /** Resolves with null when the user cancels. The caller requests the `camera` permission first. */
  takePhoto(options: { camera: 'back' | 'front' }): Promise<TemporaryPhoto | null>;
  /** Encodes `photo` as an upright JPEG at `PHOTO_JPEG_QUALITY`, and deletes its temporary file. Never enlarges it. */
  resizePhoto(photo: TemporaryPhoto, options: { longEdgePx: number }): Promise<TemporaryPhoto>;
}

export type UploadMimeType = 'image/jpeg' | 'audio/mp4';

/**
 * Durable files, addressed by name. Persist the name and never the URI: iOS moves the app container on
 * every update.
 */
export interface FileStorage {
  /** Moves the file at `temporaryUri` into durable storage and resolves with its new, unique file name. */
  importFile(temporaryUri: string, extension: 'jpg' | 'm4a'): Promise<string>;
  getFileUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Resolves without an error when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Builds a multipart body whose `file` field is the stored file. */
  createUploadBody(fileName: string, mimeType: UploadMimeType): FormData;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** Input level from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface AudioRecorder {
  /** Records mono AAC in MP4. The caller requests the `microphone` permission first. */
  startRecording(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Resolves with a temporary file, which the caller passes to `FileStorage.importFile`. */
  stopRecording(): Promise<{ uri: string; durationMs: number }>;
  /** Stops the recording and deletes its file. */
  cancelRecording(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** A single player: `startPlayback` stops the current playback first. */
export interface AudioPlayer {
  startPlayback(uri: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekPlayback(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}
