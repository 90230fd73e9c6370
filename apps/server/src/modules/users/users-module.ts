import type { FeatureModule } from '../feature-module';

export const usersModule: FeatureModule = {};
