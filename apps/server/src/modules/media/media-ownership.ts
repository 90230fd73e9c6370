import { DomainError } from '@tebdila/domain/errors';

import type { MediaKind } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';
import { lockMediaByKeys, type MediaRow } from './media-queries';
import { parseMediaKey } from './media-urls';

interface MediaReferences {
  urls: string[];
  ownerId: string;
  kind: MediaKind;
}

/** Returns the upload of each URL, in order. Throws unless every one is an upload of `kind` by `ownerId`. */
export async function resolveOwnMedia(
  transaction: Transaction,
  { urls, ownerId, kind }: MediaReferences,
): Promise<MediaRow[]> {
  const rows = await lockMediaByKeys(transaction, urls.map(parseMediaKey));
  return urls.map(url => {
    const row = rows.find(({ key }) => key === parseMediaKey(url));
    if (row?.ownerId !== ownerId || row.kind !== kind) {
      throw new DomainError(
        'media_not_owned',
        `URL "${url}" is not an upload of kind "${kind}" by user ${ownerId}`,
      );
    }
    return row;
  });
}
