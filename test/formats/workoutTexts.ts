export function createZwo(steps: string, header = '<name>Test workout</name>') {
  return `<workout_file>\n${header}\n<workout>\n${steps}\n</workout>\n</workout_file>\n`;
}

export function createCourse(rows: string, header = 'MINUTES PERCENT') {
  return `[COURSE HEADER]\n${header}\n[END COURSE HEADER]\n[COURSE DATA]\n${rows}\n[END COURSE DATA]\n`;
}

export const HILL_REPEATS_ZWO = createZwo(
  `<Warmup Duration="600" PowerLow="0.5" PowerHigh="0.75"/>
<IntervalsT Repeat="5" OnDuration="180" OffDuration="180" OnPower="1.15" OffPower="0.5" Cadence="95"/>
<FreeRide Duration="300"/>
<Cooldown Duration="300" PowerLow="0.6" PowerHigh="0.4"/>`,
  '<name>Hills &amp; Valleys</name><description>Five climbs, then ride as you like.</description>',
);

export const TEMPO_MRC = createCourse(
  '0.00\t50\n7.50\t70\n7.50\t85.5\n37.50\t85.5\n37.50\t50\n45.00\t50',
  'FILE NAME = Club tempo\nMINUTES PERCENT',
);
