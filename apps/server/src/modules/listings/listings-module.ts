import type { FeatureModule } from '../feature-module';

export const listingsModule: FeatureModule = {};
