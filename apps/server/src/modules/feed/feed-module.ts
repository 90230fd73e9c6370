import type { FeatureModule } from '../feature-module';

export const feedModule: FeatureModule = {};
