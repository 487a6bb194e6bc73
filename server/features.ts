import { accountFeature } from './account/accountFeature';
import { authFeature } from './auth/authFeature';
import { entitlementFeature } from './entitlement/entitlementFeature';
import type { ServerFeature } from './feature';
import { planFeature } from './plan/planFeature';
import { profileFeature } from './profile/profileFeature';
import { ridesFeature } from './rides/ridesFeature';
import { uploadFeature } from './upload/uploadFeature';

/** `onRidesChanged` hooks run in this order. */
export const FEATURES: ServerFeature[] = [
  authFeature,
  accountFeature,
  profileFeature,
  entitlementFeature,
  ridesFeature,
  uploadFeature,
  planFeature,
];
