import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { deleteStoredFiles, deleteUnreferencedMedia, fileDeletionJob } from './media-deletion';

export const mediaModule: FeatureModule = {
  jobHandlers: [
    createJobHandler(fileDeletionJob, deleteStoredFiles),
    { name: 'delete_unreferenced_media', schedule: '20 * * * *', runJob: deleteUnreferencedMedia },
  ],
};
