import type { FeatureModule } from '../feature-module';

export const meetingsModule: FeatureModule = {};
