import type { ReactElement } from 'react';

import { RADII } from '../../theme/metrics';
import { Photo } from './Photo';

interface ThumbnailProps {
  url: string | null | undefined;
  size?: number;
}

export function Thumbnail({ url, size = 48 }: ThumbnailProps): ReactElement {
  return (
    <Photo
      url={url ?? null}
      rendition="thumbnail"
      style={{ width: size, height: size, borderRadius: Math.min(RADII.field, size / 4) }}
    />
  );
}
