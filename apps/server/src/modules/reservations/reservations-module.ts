import type { FeatureModule } from '../feature-module';

export const reservationsModule: FeatureModule = {};
