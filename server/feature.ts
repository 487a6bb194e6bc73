import type { Router } from 'express';
import type { RidesChange, ServerContext, ServerDependencies } from './context';
import type { EndpointImplementation } from './http/implementEndpoint';
import type { JobDefinition } from './jobs/jobQueue';
import type { OAuthProvider } from './providers/oauthProvider';

/** What one directory of server/ adds to the app. `features.ts` lists them. */
export interface ServerFeature {
  endpoints?: EndpointImplementation[];
  /** Routes outside the contract, such as webhooks, under `/api`. */
  createRouter?: (context: ServerContext) => Router;
  /** Each provider gets a redirect URI, and its tokens are revoked when an account is deleted. */
  createOAuthProviders?: (dependencies: ServerDependencies) => OAuthProvider[];
  jobs?: JobDefinition<never>[];
  /** Runs in the transaction that changed the rides, which holds the rider's lock. */
  onRidesChanged?: (context: ServerContext, change: RidesChange) => Promise<void>;
}
