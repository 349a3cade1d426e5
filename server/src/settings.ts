import {z} from 'zod';
import {OperatorError} from './operatorError';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 12;

const secretSchema = z
  .string('is not set')
  .refine(
    secret =>
      secret.length >= MIN_SECRET_LENGTH &&
      new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    'is too weak; generate one with `openssl rand -base64 32`',
  );

export const secureUrlSchema = z
  .string('is not set')
  .refine(
    url =>
      URL.canParse(url) &&
      /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/.test(
        url,
      ),
    'must be an https URL, or an http URL on loopback',
  );

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

function isProxyList(list: string): boolean {
  return list
    .split(',')
    .map(proxy => proxy.trim())
    .every(
      proxy => proxySchema.safeParse(proxy).success && !proxy.endsWith('/0'),
    );
}

export const adminSettingsSchema = z.object({
  DATABASE_URL: z
    .string('is not set')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  SECRET_KEY: secretSchema,
});

const paymentSettingsSchema = z.object({
  PUBLIC_ORIGIN: secureUrlSchema,
  PAYMENT_GATEWAY_URL: secureUrlSchema,
  PAYMENT_GATEWAY_KEY: secretSchema,
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

export const serverSettingsSchema = adminSettingsSchema.extend({
  ...paymentSettingsSchema.shape,
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      list => list === '' || isProxyList(list),
      'must list addresses or subnets, as in 10.0.0.0/8,loopback',
    )
    .optional(),
  SMS_GATEWAY_URL: secureUrlSchema,
  SMS_GATEWAY_TOKEN: z.string('is not set').min(1, 'is not set'),
});

export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new OperatorError(lines.join('\n'));
  }
  return result.data;
}
