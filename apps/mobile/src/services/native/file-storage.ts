import { DocumentDirectoryPath, exists, mkdir, moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';

import type { FileStorage } from '../media-services';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

/** Succeeds when the directory exists. It can hold ID images, so backups exclude it. */
function createMediaDirectory(): Promise<void> {
  return mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

function getFilePath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

function getFileUri(fileName: string): string {
  return `file://${getFilePath(fileName)}`;
}

export async function deleteFileIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const fileStorage: FileStorage = {
  async importFile(temporaryUri, extension) {
    const fileName = `${nanoid()}.${extension}`;
    await createMediaDirectory();
    // The library removes the file:// scheme, but does not decode the path.
    await moveFile(decodeURI(temporaryUri), getFilePath(fileName));
    return fileName;
  },

  getFileUri,

  async listFileNames() {
    await createMediaDirectory();
    return readdir(MEDIA_DIRECTORY);
  },

  deleteFile: fileName => deleteFileIfExists(getFilePath(fileName)),

  createUploadBody(fileName, mimeType) {
    const body = new FormData();
    body.append('file', { uri: getFileUri(fileName), name: fileName, type: mimeType });
    return body;
  },
};
