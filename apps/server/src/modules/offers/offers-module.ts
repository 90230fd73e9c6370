import type { FeatureModule } from '../feature-module';

export const offersModule: FeatureModule = {};
