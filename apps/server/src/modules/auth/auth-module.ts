import type { FeatureModule } from '../feature-module';

export const authModule: FeatureModule = {};
