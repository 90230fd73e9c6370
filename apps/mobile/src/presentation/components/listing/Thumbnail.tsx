import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Photo } from './Photo';

interface ThumbnailProps {
  url: string | null | undefined;
  size?: number;
}

export function Thumbnail({ url, size = 48 }: ThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Photo
      url={url ?? null}
      rendition="thumbnail"
      style={{
        width: size,
        height: size,
        borderRadius: Math.min(RADII.field, size / 4),
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.border,
      }}
    />
  );
}
