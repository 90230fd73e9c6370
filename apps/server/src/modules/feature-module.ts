import type { Context } from '../context';
import type { HttpApp } from '../http/http-app';
import type { JobHandler } from '../jobs/job-queue';
import type { UserSocket } from '../socket/socket-server';

/** The entry points of one feature. */
export interface FeatureModule {
  registerRoutes?: (app: HttpApp, context: Context) => void | Promise<void>;
  registerSocketHandlers?: (socket: UserSocket, context: Context) => void;
  jobHandlers?: JobHandler[];
}
