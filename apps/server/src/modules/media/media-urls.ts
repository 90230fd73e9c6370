import type { Context } from '../../context';

// The database stores keys and not URLs, so that PUBLIC_URL can change.

export function buildMediaUrl({ settings }: Context, key: string): string {
  return `${settings.publicUrl}/media/${key}`;
}

export function buildIdentityImageUrl({ settings }: Context, key: string): string {
  return `${settings.publicUrl}/identity-images/${key}`;
}

export function parseMediaKey(url: string): string {
  return /\/([\w.-]+)$/.exec(url)?.[1] ?? '';
}
