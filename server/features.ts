import { accountFeature } from './account/accountFeature';
import { analysisFeature } from './analysis/analysisFeature';
import { authFeature } from './auth/authFeature';
import { chatFeature } from './chat/chatFeature';
import { entitlementFeature } from './entitlement/entitlementFeature';
import { exportsFeature } from './exports/exportsFeature';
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
  analysisFeature,
  chatFeature,
  exportsFeature,
];
