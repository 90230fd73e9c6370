import type { FeatureModule } from '../feature-module';

export const reviewsModule: FeatureModule = {};
