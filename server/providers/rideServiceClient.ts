import type { OAuthProvider } from './oauthProvider';

export interface ActivityUpload {
  /** Identifies the ride to the service. */
  externalId: string;
  name: string;
  description: string;
  isIndoor: boolean;
  fitFile: Uint8Array;
}

export type UploadProgress =
  | { status: 'processing'; uploadId: string }
  /** Also the result of a duplicate, with the id of the existing activity. */
  | { status: 'ready'; activityId: string }
  | { status: 'rejected'; reason: string };

/** The service that signs riders in and receives their rides. */
export interface RideServiceClient extends OAuthProvider {
  /** The scope without which the service refuses uploads. */
  uploadScope: string;
  startUpload: (accessToken: string, upload: ActivityUpload) => Promise<UploadProgress>;
  getUploadProgress: (accessToken: string, uploadId: string) => Promise<UploadProgress>;
  /** Returns the time until the limit that caused a 429 with these headers resets. */
  getRateLimitDelaySec: (headers: Headers) => number;
}
