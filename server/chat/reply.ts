import type { LocalDate } from '@/domain/calendar';
import type { ChatLink } from '@/domain/contract/chat';
import type { AvailabilityOverride } from '@/domain/plan/availability';
import type { SwapDirection } from '@/domain/plan/planItem';
import type { WorkoutCategory } from '@/domain/workout/workout';
import type { Intent } from './intentClassifier';
import type { Concept } from './language/lexicon';
import type { RideLimit } from './language/rideLimits';

export type PlanChange =
  /** `override` first makes enough time available on `date`. */
  | { kind: 'move'; itemId: string; date: LocalDate; override?: AvailabilityOverride }
  | { kind: 'swap'; itemId: string; direction: SwapDirection; workoutId: string }
  | { kind: 'override'; override: AvailabilityOverride }
  | { kind: 'reduced_week' };

export interface Proposal {
  /** The text of the button that applies `change`. */
  label: string;
  change: PlanChange;
}

export interface DateRange {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
  /** Completes "You rode 5 h …", as in "in March" or "last week". */
  label: string;
}

/** What a reply was about. A follow-up question inherits whatever it does not name itself. */
export interface Topic {
  intent: Intent;
  concepts?: Concept[];
  itemId?: string;
  rideId?: string;
  workoutId?: string;
  date?: LocalDate;
  category?: WorkoutCategory;
  durationSec?: number;
  /** The length of a best effort. */
  effortSec?: number;
  period?: DateRange;
  limits?: RideLimit[];
  /** The load of a ride that the rider has mentioned. */
  reportedTss?: number;
}

export interface Reply {
  text: string;
  isUrgent?: boolean;
  links?: ChatLink[];
  suggestions?: string[];
  proposal?: Proposal;
  topic?: Partial<Topic>;
}
