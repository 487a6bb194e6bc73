/** Index 0 is zone 1. */
export const ZONE_NAMES = [
  'Recovery',
  'Endurance',
  'Tempo',
  'Threshold',
  'VO2max',
  'Anaerobic',
  'Sprint',
] as const;
export type ZoneIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The highest whole percentage of FTP in each zone. */
export const ZONE_MAX_PCTS = [54, 75, 90, 105, 120, 150, Infinity] as const;

/** Rounds `ftpPct` first, which closes the gaps between zones such as 75 to 76 %. */
export function getZoneIndex(ftpPct: number): ZoneIndex {
  const wholePct = Math.round(ftpPct);
  return ZONE_MAX_PCTS.findIndex((maxPct) => wholePct <= maxPct) as ZoneIndex;
}
