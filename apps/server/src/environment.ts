import { z } from 'zod';

export const DEFAULT_SMS_DAILY_LIMIT = 5000;

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.overwrite(url => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: z.string(),
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_TOKEN: z.string(),
  SMS_DAILY_LIMIT: z.coerce.number().int().positive().default(DEFAULT_SMS_DAILY_LIMIT),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SUPPORT_EMAIL: z.email(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

/** Validates `process.env`. On failure, prints one message that names each invalid variable and exits. */
export function readEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const causes = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    console.error(`Invalid environment. ${causes.join('; ')}`);
    process.exit(1);
  }
  return result.data;
}
