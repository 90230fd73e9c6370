import type { FeatureModule } from '../feature-module';

export const mediaModule: FeatureModule = {};
