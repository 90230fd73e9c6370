import { readdir, readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { getSuccessBody } from './api-client';
import type { TestServer } from './test-server';
import type { TestUser } from './user-factory';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#808080' } }).jpeg();
}

/** Reads a file of test/fixtures. Each holds silence, encoded by ffmpeg. */
export function readAudioFixture(fileName: string) {
  return readFile(new URL(`fixtures/${fileName}`, import.meta.url));
}

/** Always declares a JPEG, because the server goes by the content. */
export function postFile(user: Pick<TestUser, 'post'>, contents: Buffer, path = '/media') {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(contents)], { type: 'image/jpeg' }), 'photo.jpg');
  return user.post(path, body);
}

export async function postPhoto(user: Pick<TestUser, 'post'>, path = '/media') {
  return postFile(user, await createImage().toBuffer(), path);
}

export async function uploadPhoto(user: TestUser, path = '/media'): Promise<string> {
  return (await getSuccessBody(postPhoto(user, path))).url;
}

export function uploadIdentityImage(user: TestUser) {
  return uploadPhoto(user, '/media?purpose=identity');
}

/** Uploads a 10-second voice message. */
export async function uploadVoice(user: TestUser): Promise<string> {
  return (await getSuccessBody(postFile(user, await readAudioFixture('aac-10s.m4a')))).url;
}

export async function listStoredFileNames({ mediaDirectory }: TestServer) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
