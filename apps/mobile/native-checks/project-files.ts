import { readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');

export function resolveAppPath(...segments: string[]): string {
  return path.resolve(APP_DIRECTORY, ...segments);
}

export function readAppFile(...segments: string[]): string {
  return readFileSync(resolveAppPath(...segments), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Returns the react-native-permissions constants that the permission adapter requests. */
export function listRequestedPermissions(platform: 'ANDROID' | 'IOS'): string[] {
  const adapterSource = readAppFile('src/services/native/permissions.ts');
  return listCaptures(adapterSource, new RegExp(`PERMISSIONS\\.${platform}\\.(\\w+)`, 'g'));
}
