import type { FeatureModule } from '../feature-module';

export const notificationsModule: FeatureModule = {};
