import BootSplash from 'react-native-bootsplash';

import type { SplashService } from '../device-services';

export const splash: SplashService = {
  hideSplash: () => BootSplash.hide({ fade: true }),
};
