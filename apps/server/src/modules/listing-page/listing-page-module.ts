import type { FeatureModule } from '../feature-module';

export const listingPageModule: FeatureModule = {};
