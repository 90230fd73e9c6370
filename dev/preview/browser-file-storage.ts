import type { FileStorage } from '@tebdila/mobile/src/services/media-services';

/** Keeps files in the Cache API, so that they survive a reload as they survive a restart on a phone. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('files');
  const filesByName = new Map<string, { blob: Blob; uri: string }>();

  async function loadFile(fileName: string): Promise<void> {
    const blob = await (await cache.match(`/${fileName}`))?.blob();
    if (blob) {
      filesByName.set(fileName, { blob, uri: URL.createObjectURL(blob) });
    }
  }

  await Promise.all((await cache.keys()).map(request => loadFile(new URL(request.url).pathname.slice(1))));

  return {
    async importFile(temporaryUri, extension) {
      const fileName = `${crypto.randomUUID()}.${extension}`;
      await cache.put(`/${fileName}`, new Response(await (await fetch(temporaryUri)).blob()));
      await loadFile(fileName);
      return fileName;
    },
    getFileUri: fileName => filesByName.get(fileName)?.uri ?? `/${fileName}`,
    listFileNames: () => Promise.resolve([...filesByName.keys()]),
    async deleteFile(fileName) {
      filesByName.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
    createUploadBody(fileName) {
      const body = new FormData();
      body.append('file', filesByName.get(fileName)?.blob ?? new Blob(), fileName);
      return body;
    },
  };
}
