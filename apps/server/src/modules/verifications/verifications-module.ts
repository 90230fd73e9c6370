import type { FeatureModule } from '../feature-module';

export const verificationsModule: FeatureModule = {};
