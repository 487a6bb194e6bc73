import type { WorkoutCategory } from '@/domain/workout/workout';

export const DARK_PALETTE = {
  background: '#000000',
  card: '#111111',
  control: '#1C1C1E',
  border: '#1C1C1E',
  /** Unfilled part of a slider, gauge or progress bar; also the outline of floating surfaces. */
  track: 'rgba(255, 255, 255, 0.16)',
  text: '#FFFFFF',
  secondary: '#A1A1A8',
  accent: '#2DD4BF',
  onAccent: '#00201C',
  accentTint: '#0A2B27',
  success: '#34C759',
  warning: '#FFD60A',
  warningTint: '#2B2300',
  danger: '#FF6961',
  dangerTint: '#361110',
  glass: 'rgba(22, 22, 24, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  background: '#F6F8FA',
  card: '#FFFFFF',
  control: '#E9EEF2',
  border: '#DCE3E8',
  track: 'rgba(17, 24, 39, 0.12)',
  text: '#111827',
  secondary: '#55606C',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  accentTint: '#DDEFEB',
  success: '#15713A',
  warning: '#805200',
  warningTint: '#FBF0D5',
  danger: '#B42330',
  dangerTint: '#FBE5E6',
  glass: 'rgba(255, 255, 255, 0.92)',
  scrim: 'rgba(17, 24, 39, 0.45)',
};

/** The palette colours that text and icons may use. */
export type Tone = 'text' | 'secondary' | 'accent' | 'onAccent' | 'success' | 'warning' | 'danger';

/** Indexed by `ZoneIndex`; the same in both themes. */
export const ZONE_COLORS = [
  '#8E8E93',
  '#3B9EFF',
  '#34C759',
  '#F5C518',
  '#FF8A1F',
  '#FF453A',
  '#BF5AF2',
] as const;

export const HEART_RATE_COLOR = '#FF5C7A';

export const CATEGORY_COLORS: Record<WorkoutCategory, string> = {
  recovery: ZONE_COLORS[0],
  z2: ZONE_COLORS[1],
  sweet_spot: ZONE_COLORS[2],
  threshold: ZONE_COLORS[3],
  vo2max: ZONE_COLORS[4],
  intervals: ZONE_COLORS[5],
};
