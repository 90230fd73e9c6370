import type { FeatureModule } from '../feature-module';

export const reportsModule: FeatureModule = {};
