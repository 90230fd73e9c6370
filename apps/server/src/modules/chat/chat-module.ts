import type { FeatureModule } from '../feature-module';

export const chatModule: FeatureModule = {};
