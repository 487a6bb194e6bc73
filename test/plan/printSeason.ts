// Usage: npx tsx test/plan/printSeason.ts [rider name]
import { getWeekdayName } from '@/domain/calendar';
import type { PlanDay } from '@/domain/contract/plan';
import { formatMinutes, formatSignedInteger } from '@/domain/units';
import { RIDER_PROFILES, simulateSeason } from './seasonSimulation';

function formatDay({ date, items, restReason, rides }: PlanDay): string[] {
  const unplannedRides = rides.filter(({ id }) => !items.some(({ rideId }) => rideId === id));
  return [
    ...items.map(({ category, kind, name, durationSec, targetTss, status, isOptional, reason }) => {
      const flags = [isOptional && 'optional', status !== 'done' && status].filter(Boolean);
      return `${[category ?? kind, ...flags].join(' ')}: ${name}, ${formatMinutes(durationSec)}, ${targetTss} TSS. ${reason}`;
    }),
    ...(restReason ? [`rest: ${restReason}`] : []),
    ...unplannedRides.map(({ tss }) => `unplanned: ${Math.round(tss)} TSS`),
  ].map((line) => `  ${getWeekdayName(date).slice(0, 3)} ${line}`);
}

for (const [name, profile] of Object.entries(RIDER_PROFILES)) {
  if (!name.includes(process.argv[2] ?? '')) continue;
  const { weeks, violations } = simulateSeason(profile);
  const lines = weeks.flatMap(({ ctl, form, ridden }, index) => [
    `${name}, week ${index + 1}: CTL ${ctl.toFixed(1)}, form ${formatSignedInteger(form)}, target ${ridden.targetTss}, scheduled ${ridden.scheduledTss}, done ${ridden.doneTss}`,
    ...ridden.days.flatMap(formatDay),
    ...[...ridden.notices, ...ridden.changes].map(({ text }) => `  * ${text}`),
  ]);
  console.log([...lines, ...violations].join('\n'));
}
