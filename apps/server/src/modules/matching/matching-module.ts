import type { FeatureModule } from '../feature-module';

export const matchingModule: FeatureModule = {};
