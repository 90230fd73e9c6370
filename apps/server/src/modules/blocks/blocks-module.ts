import type { FeatureModule } from '../feature-module';

export const blocksModule: FeatureModule = {};
