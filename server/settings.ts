import type { ProviderId } from '@/domain/contract/auth';
import type { Offer } from '@/domain/contract/entitlement';

export interface ProviderSettings {
  clientId: string;
  clientSecret: string;
  /** The base of the authorization and token URLs, without a trailing slash. */
  oauthUrl: string;
  /** The base of API URLs, without a trailing slash. */
  apiUrl: string;
}

export interface ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  migrationsDirectory: string;
  /** The web build to serve; null to serve only the API. */
  webDirectory: string | null;
  /** The origin under which riders and providers reach this server. */
  publicUrl: string;
  /** The origin of the web app: `publicUrl`, unless the app is hosted elsewhere. */
  webAppUrl: string;
  /** The number of reverse proxies that append to X-Forwarded-For. */
  trustedProxyCount: number;
  tokenEncryptionKey: Buffer;
  /** `anonymous` counts per IP address, `rider` per account. */
  requestsPerMinute: { anonymous: number; rider: number };
  jobPollIntervalMs: number;
  /** How often due `schedule`s are enqueued, by the system clock: 1 to 45, or null for never. */
  schedulerIntervalSec: number | null;
  strava: ProviderSettings & { webhookVerifyToken?: string };
  /** A provider without an entry is not offered to riders. */
  exportProviders: Partial<Record<Exclude<ProviderId, 'strava'>, ProviderSettings>>;
  billing: {
    webhookSecret: string;
    checkoutUrl: string | null;
    managementUrl: string | null;
    offers: Offer[];
  };
}
