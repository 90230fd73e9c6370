import type { FeatureModule } from '../feature-module';

export const savedSearchesModule: FeatureModule = {};
