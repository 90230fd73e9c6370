import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { deleteStoredFiles, deleteUnreferencedMedia, fileDeletionJob } from './media-deletion';
import { registerMediaRoutes } from './media-routes';

export const mediaModule: FeatureModule = {
  registerRoutes: registerMediaRoutes,
  jobHandlers: [
    createJobHandler(fileDeletionJob, deleteStoredFiles),
    { name: 'delete_unreferenced_media', schedule: '20 * * * *', runJob: deleteUnreferencedMedia },
  ],
};
