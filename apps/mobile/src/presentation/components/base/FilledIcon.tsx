import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

// The Lucide font has outlines only.
const PATHS = {
  heart: 'M12 20.5 4.7 13.2a5.3 5.3 0 0 1 7.3-7.6 5.3 5.3 0 0 1 7.3 7.6Z',
  star: 'm12 2.8 2.8 5.9 6.4.9-4.6 4.5 1.1 6.4-5.7-3-5.7 3 1.1-6.4-4.6-4.5 6.4-.9Z',
};

interface FilledIconProps {
  name: keyof typeof PATHS;
  size?: number;
  /** Defaults to the theme colour of the same name. */
  color?: ColorName;
}

export function FilledIcon({ name, size = SIZES.icon, color = name }: FilledIconProps): ReactElement {
  const fill = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={PATHS[name]} fill={fill} stroke={fill} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
