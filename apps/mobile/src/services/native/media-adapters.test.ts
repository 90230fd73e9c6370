import ImageResizer from '@bam.tech/react-native-image-resizer';
import { exists, mkdir, moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { fileStorage } from './file-storage';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const photo = { uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 };

beforeEach(() => jest.resetAllMocks());

describe('photos', () => {
  it('returns the picked photos', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...photo, fileSize: 1 }] });

    expect(await photos.pickPhotos({ maxCount: 8 })).toEqual([photo]);
  });

  it('applies maxCount when the picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [photo, photo, photo] });

    expect(await photos.pickPhotos({ maxCount: 2 })).toHaveLength(2);
  });

  it('returns no photos when the gallery is cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photos.pickPhotos({ maxCount: 8 })).toEqual([]);
  });

  it('rejects an asset without a uri', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{}] });

    await expect(photos.pickPhotos({ maxCount: 8 })).rejects.toThrow('without a uri');
  });

  it('returns the photo from the camera', async () => {
    launchCamera.mockResolvedValue({ assets: [photo] });

    expect(await photos.takePhoto({ camera: 'back' })).toEqual(photo);
  });

  it('keeps a camera photo out of the gallery', async () => {
    launchCamera.mockResolvedValue({ assets: [photo] });

    await photos.takePhoto({ camera: 'front' });

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ cameraType: 'front', saveToPhotos: false }),
    );
  });

  it('returns null when the camera is cancelled', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await photos.takePhoto({ camera: 'back' })).toBeNull();
  });

  it.each(['camera_unavailable', 'permission', 'others'])('rejects on the error code %s', async errorCode => {
    launchCamera.mockResolvedValue({ errorCode });

    await expect(photos.takePhoto({ camera: 'back' })).rejects.toThrow(`code "${errorCode}"`);
  });

  it('resizes to a JPEG of quality 70 without metadata or enlargement', async () => {
    ImageResizer.createResizedImage.mockResolvedValue(photo);

    await photos.resizePhoto(photo, { longEdgePx: 1600 });

    const options = { mode: 'contain', onlyScaleDown: true };
    expect(ImageResizer.createResizedImage.mock.calls).toEqual([
      [photo.uri, 1600, 1600, 'JPEG', 70, 0, undefined, false, options],
    ]);
  });

  it("deletes the picker's copy of a resized photo", async () => {
    ImageResizer.createResizedImage.mockResolvedValue({ ...photo, uri: 'file:///cache/resized.jpg' });
    exists.mockResolvedValue(true);

    await photos.resizePhoto(photo, { longEdgePx: 1600 });

    expect(unlink.mock.calls).toEqual([['file:///cache/photo.jpg']]);
  });

  it('rejects when the photo cannot be decoded', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

    await expect(photos.resizePhoto(photo, { longEdgePx: 1600 })).rejects.toThrow('Unable to load');
  });
});

describe('fileStorage', () => {
  it('moves a file from a percent-encoded URI into the media directory', async () => {
    const fileName = await fileStorage.importFile('file:///cache/my%20photo.jpg', 'jpg');

    expect(moveFile).toHaveBeenCalledWith('file:///cache/my photo.jpg', `/documents/media/${fileName}`);
  });

  it('gives each imported file its own name', async () => {
    const firstName = await fileStorage.importFile(photo.uri, 'jpg');

    expect(await fileStorage.importFile(photo.uri, 'jpg')).not.toBe(firstName);
  });

  it('excludes the media directory from backups', async () => {
    await fileStorage.importFile(photo.uri, 'jpg');

    expect(mkdir).toHaveBeenCalledWith('/documents/media', { NSURLIsExcludedFromBackupKey: true });
  });

  it('rejects when the move fails', async () => {
    moveFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(fileStorage.importFile(photo.uri, 'jpg')).rejects.toThrow('ENOSPC');
  });

  it('lists the stored file names', async () => {
    readdir.mockResolvedValue(['a.jpg']);

    expect(await fileStorage.listFileNames()).toEqual(['a.jpg']);
  });

  it('deletes an existing file', async () => {
    exists.mockResolvedValue(true);

    await fileStorage.deleteFile('a.jpg');

    expect(unlink).toHaveBeenCalledWith('/documents/media/a.jpg');
  });

  it('skips the deletion of a missing file', async () => {
    exists.mockResolvedValue(false);

    await fileStorage.deleteFile('a.jpg');

    expect(unlink).not.toHaveBeenCalled();
  });

  it('builds a file part in the format of React Native', () => {
    const append = jest.spyOn(FormData.prototype, 'append');

    fileStorage.createUploadBody('a.m4a', 'audio/mp4');

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///documents/media/a.m4a',
      name: 'a.m4a',
      type: 'audio/mp4',
    });
  });
});
