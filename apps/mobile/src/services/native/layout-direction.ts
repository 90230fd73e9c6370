import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';

import type { LayoutDirectionService } from '../device-services';

export const layoutDirection: LayoutDirectionService = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  async restartWithDirection(direction) {
    const isRightToLeft = direction === 'rtl';
    // `allowRTL(false)` keeps French left-to-right on an Arabic phone. `forceRTL(true)` covers the reverse case.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    Restart.restart();
  },

  // React Native mirrors `left` and `right` on a Text in a right-to-left layout.
  getStartTextAlign: () => 'left',
};
