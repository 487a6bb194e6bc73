import type { Segment, Workout } from '../../workout/workout';
import { sanitizeLine } from './workoutSource';

const XML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

export function writeZwo({ name, description, segments }: Workout): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<workout_file>',
    '  <author>Crankwise</author>',
    `  <name>${escapeXml(name)}</name>`,
    `  <description>${escapeXml(description)}</description>`,
    '  <sportType>bike</sportType>',
    '  <workout>',
    ...segments.flatMap(writeSegment),
    '  </workout>',
    '</workout_file>',
    '',
  ].join('\n');
}

function escapeXml(text: string): string {
  return sanitizeLine(text).replace(/[&<>"]/g, (character) => XML_ENTITIES[character]!);
}

function writeSegment(segment: Segment): string[] {
  const tag = selectTag(segment);
  const attributes = Object.entries({
    Duration: segment.durationSec,
    ...getPowerAttributes(segment),
    ...(segment.cadenceTarget !== null && { Cadence: segment.cadenceTarget }),
  }).map(([name, value]) => `${name}="${Number(value.toFixed(4))}"`);
  return [
    `    <${tag} ${attributes.join(' ')}>`,
    `      <textevent timeoffset="0" message="${escapeXml(segment.label)}"/>`,
    `    </${tag}>`,
  ];
}

function selectTag({ isFreeRide, startPct, endPct, role }: Segment): string {
  if (isFreeRide) return 'FreeRide';
  if (startPct === endPct) return 'SteadyState';
  if (startPct < endPct) return role === 'warm_up' ? 'Warmup' : 'Ramp';
  return role === 'cool_down' ? 'Cooldown' : 'Ramp';
}

/** `PowerLow` is the start of a ramp, also of one that descends. */
function getPowerAttributes({ isFreeRide, startPct, endPct }: Segment): Record<string, number> {
  if (isFreeRide) return {};
  return startPct === endPct
    ? { Power: startPct / 100 }
    : { PowerLow: startPct / 100, PowerHigh: endPct / 100 };
}
