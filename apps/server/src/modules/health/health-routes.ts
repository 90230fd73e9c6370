import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context';
import type { HttpApp } from '../../http/http-app';

export function registerHealthRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/health',
    {
      config: { access: 'public', isExemptFromVisitorLimit: true },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await sql`SELECT 1`.execute(context.database);
      return { status: 'ok' };
    },
  );
}
