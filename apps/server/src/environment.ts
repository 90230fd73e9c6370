import { z } from 'zod';

export const DEFAULT_SMS_DAILY_LIMIT = 5000;

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const portSchema = z.coerce.number().int().min(0).max(65_535);
const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const commonSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema.overwrite(url => url.replace(/\/+$/, '')),
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_TOKEN: z.string(),
  SMS_DAILY_LIMIT: z.coerce.number().int().positive().default(DEFAULT_SMS_DAILY_LIMIT),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SUPPORT_EMAIL: z.email(),
  TRUST_PROXY: z
    .string()
    .refine(
      list => list.split(',').every(entry => proxyAddressSchema.safeParse(entry.trim()).success),
      'expected proxy addresses or CIDR ranges, separated by commas',
    )
    .optional(),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

const localStorageSchema = z.object({ MEDIA_DIRECTORY: z.string() });

const s3StorageSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

const pushSchema = z.object({ PUSH_GATEWAY_URL: httpUrlSchema, PUSH_GATEWAY_TOKEN: z.string() });
const noPushSchema = z.object({ PUSH_GATEWAY_URL: z.undefined().optional() });

export type ServerEnvironment = z.infer<typeof commonSchema> &
  z.infer<typeof localStorageSchema | typeof s3StorageSchema> &
  z.infer<typeof pushSchema | typeof noPushSchema>;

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

/** `S3_BUCKET` and `PUSH_GATEWAY_URL` each make the rest of their group required. */
export function readServerEnvironment(): ServerEnvironment {
  const storageSchema = process.env.S3_BUCKET ? s3StorageSchema : localStorageSchema;
  return readEnvironment(
    commonSchema.and(storageSchema).and(process.env.PUSH_GATEWAY_URL ? pushSchema : noPushSchema),
  );
}
