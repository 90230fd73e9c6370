import type { FeatureModule } from '../feature-module';

export const waitlistModule: FeatureModule = {};
