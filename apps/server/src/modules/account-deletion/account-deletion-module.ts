import type { FeatureModule } from '../feature-module';

export const accountDeletionModule: FeatureModule = {};
