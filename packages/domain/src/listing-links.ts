import { idSchema } from './schemas/common';

/** The scheme and host that the Android manifest registers. Without a listing id, the link only opens the app. */
export const APP_LINK_PREFIX = 'tebdila://listing/';

/** The address of a listing's web page, which members share. */
export function buildListingPageUrl(serverUrl: string, listingId: string): string {
  return `${serverUrl}/l/${listingId}`;
}

export function buildListingAppUrl(listingId: string): string {
  return APP_LINK_PREFIX + listingId;
}

/** Returns the listing id in either kind of link, or undefined for any other URL. */
export function parseListingLink(serverUrl: string, url: string): string | undefined {
  const prefix = [APP_LINK_PREFIX, buildListingPageUrl(serverUrl, '')].find(candidate =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (prefix === undefined) {
    return undefined;
  }
  // Social networks append tracking parameters to a shared link.
  const [pathSegment] = url.slice(prefix.length).split(/[/?#]/);
  return idSchema.safeParse(pathSegment).data;
}
