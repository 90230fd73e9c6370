import type { FeatureModule } from '../feature-module';
import { deleteExpiredIdentityImages } from './verification-erasure';
import { registerVerificationRoutes } from './verification-routes';

export const verificationsModule: FeatureModule = {
  registerRoutes: registerVerificationRoutes,
  jobHandlers: [
    { name: 'delete_expired_identity_images', schedule: '*/15 * * * *', runJob: deleteExpiredIdentityImages },
  ],
};
