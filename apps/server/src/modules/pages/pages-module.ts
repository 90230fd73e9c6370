import type { FeatureModule } from '../feature-module';

export const pagesModule: FeatureModule = {};
