import type { LayoutDirectionService } from '@tebdila/mobile/src/services/device-services';

const STORAGE_KEY = 'preview.direction';
const direction = localStorage.getItem(STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr';

/** Reloads the page to change direction, as a phone restarts the app. */
export const browserLayoutDirection: LayoutDirectionService = {
  getDirection: () => direction,
  getStartTextAlign: () => (direction === 'rtl' ? 'right' : 'left'),
  restartWithDirection(nextDirection) {
    localStorage.setItem(STORAGE_KEY, nextDirection);
    return Promise.resolve(location.reload());
  },
};
