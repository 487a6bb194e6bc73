import { join } from 'node:path';
import { z } from 'zod';
import { subscriptionPlanSchema } from '@/domain/contract/entitlement';
import type { ProviderSettings, ServerSettings } from './settings';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ''));
const originSchema = httpUrlSchema
  .transform((url) => new URL(url))
  .refine(({ pathname }) => pathname === '/', 'must be an origin without a path')
  .transform(({ origin }) => origin);

const KEY_MESSAGE = 'must be 32 bytes in base64; create one with `openssl rand -base64 32`';
const PRICE_MESSAGE = 'must be a price such as 9.99';
const priceSchema = z.coerce.number(PRICE_MESSAGE).positive(PRICE_MESSAGE);

function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

/** `.env.example` and docs/deployment.md describe each variable. */
export const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: originSchema,
  TOKEN_ENCRYPTION_KEY: z
    .base64(KEY_MESSAGE)
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === 32, KEY_MESSAGE),
  STRAVA_CLIENT_ID: z.string(),
  STRAVA_CLIENT_SECRET: z.string(),
  BILLING_WEBHOOK_SECRET: z
    .string()
    .regex(
      /^whsec_(?:[A-Za-z\d+/]{4}){8,}(?:[A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/,
      'must be whsec_ followed by at least 24 bytes in base64',
    ),

  PORT: createIntegerSchema(0, 65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  WEB_APP_URL: originSchema.optional(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  // Migration holds one connection while the job queue uses another.
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(10),
  ANONYMOUS_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1e9).default(120),
  RIDER_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1e9).default(600),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),

  CHECKOUT_URL: httpUrlSchema.optional(),
  MANAGE_SUBSCRIPTION_URL: httpUrlSchema.optional(),
  MONTHLY_PRICE: priceSchema.optional(),
  YEARLY_PRICE: priceSchema.optional(),
  CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code')
    .default('USD'),

  STRAVA_WEBHOOK_VERIFY_TOKEN: z.string().optional(),
  STRAVA_OAUTH_URL: baseUrlSchema.default('https://www.strava.com/oauth'),
  STRAVA_API_URL: baseUrlSchema.default('https://www.strava.com/api/v3'),

  INTERVALS_ICU_CLIENT_ID: z.string().optional(),
  INTERVALS_ICU_CLIENT_SECRET: z.string().optional(),
  INTERVALS_ICU_OAUTH_URL: baseUrlSchema.default('https://intervals.icu'),
  INTERVALS_ICU_API_URL: baseUrlSchema.default('https://intervals.icu'),

  TRAINING_PEAKS_CLIENT_ID: z.string().optional(),
  TRAINING_PEAKS_CLIENT_SECRET: z.string().optional(),
  TRAINING_PEAKS_OAUTH_URL: baseUrlSchema.default('https://oauth.trainingpeaks.com'),
  TRAINING_PEAKS_API_URL: baseUrlSchema.default('https://api.trainingpeaks.com'),
});
type Environment = z.infer<typeof environmentSchema>;

/** The variables of a group are set together or not at all. */
const VARIABLE_GROUPS: (keyof Environment)[][] = [
  ['CHECKOUT_URL', 'MONTHLY_PRICE', 'YEARLY_PRICE'],
  ['INTERVALS_ICU_CLIENT_ID', 'INTERVALS_ICU_CLIENT_SECRET'],
  ['TRAINING_PEAKS_CLIENT_ID', 'TRAINING_PEAKS_CLIENT_SECRET'],
];

export class ConfigurationError extends Error {}

/** An empty variable counts as unset. The error names each problem, and quotes no value. */
function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const values = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(values);
  const problems = (error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${values[name] ? message : 'is required'}`;
  });
  for (const group of VARIABLE_GROUPS) {
    const setName = group.find((name) => values[name]);
    const missingNames = setName ? group.filter((name) => !values[name]) : [];
    problems.push(...missingNames.map((name) => `${name} is required when ${setName} is set`));
  }
  if (data && problems.length === 0) return data;
  throw new ConfigurationError(['Invalid configuration:', ...problems].join('\n  '));
}

function readProviderSettings(
  environment: Environment,
  prefix: 'STRAVA' | 'INTERVALS_ICU' | 'TRAINING_PEAKS',
): ProviderSettings | undefined {
  const clientId = environment[`${prefix}_CLIENT_ID`];
  const clientSecret = environment[`${prefix}_CLIENT_SECRET`];
  if (!clientId || !clientSecret) return undefined;
  return {
    clientId,
    clientSecret,
    oauthUrl: environment[`${prefix}_OAUTH_URL`],
    apiUrl: environment[`${prefix}_API_URL`],
  };
}

function readBillingSettings(environment: Environment): ServerSettings['billing'] {
  const prices = { monthly: environment.MONTHLY_PRICE, yearly: environment.YEARLY_PRICE };
  return {
    webhookSecret: environment.BILLING_WEBHOOK_SECRET,
    checkoutUrl: environment.CHECKOUT_URL ?? null,
    managementUrl: environment.MANAGE_SUBSCRIPTION_URL ?? null,
    offers: subscriptionPlanSchema.options.flatMap((plan) =>
      prices[plan] ? { plan, price: prices[plan], currency: environment.CURRENCY } : [],
    ),
  };
}

/** `serverDirectory` is `dist/server`. Throws a `ConfigurationError`. */
export function readConfiguration(
  variables: Record<string, string | undefined>,
  serverDirectory: string,
) {
  const environment = parseEnvironment(variables);
  const settings: ServerSettings = {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    migrationsDirectory: join(serverDirectory, 'migrations'),
    webDirectory: join(serverDirectory, '../web'),
    publicUrl: environment.PUBLIC_URL,
    webAppUrl: environment.WEB_APP_URL ?? environment.PUBLIC_URL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    tokenEncryptionKey: environment.TOKEN_ENCRYPTION_KEY,
    requestsPerMinute: {
      anonymous: environment.ANONYMOUS_REQUESTS_PER_MINUTE,
      rider: environment.RIDER_REQUESTS_PER_MINUTE,
    },
    jobPollIntervalMs: 500,
    schedulerIntervalSec: 15,
    strava: {
      ...readProviderSettings(environment, 'STRAVA')!,
      webhookVerifyToken: environment.STRAVA_WEBHOOK_VERIFY_TOKEN,
    },
    exportProviders: {
      intervals_icu: readProviderSettings(environment, 'INTERVALS_ICU'),
      training_peaks: readProviderSettings(environment, 'TRAINING_PEAKS'),
    },
    billing: readBillingSettings(environment),
  };
  return {
    settings,
    port: environment.PORT,
    host: environment.HOST,
    logLevel: environment.LOG_LEVEL,
  };
}
