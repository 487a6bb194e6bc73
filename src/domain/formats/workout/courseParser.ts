import { FileError } from '../fileError';
import {
  assertUnambiguousNumber,
  parseDecimal,
  quoteExcerpt,
  type SourceStep,
  type WorkoutSource,
} from './workoutSource';

export type CourseUnit = 'watts' | 'percent';

interface Line {
  lineNumber: number;
  text: string;
}

interface CoursePoint {
  lineNumber: number;
  timeSec: number;
  pct: number;
}

/**
 * Reads the course syntax that ERG and MRC files share. `defaultUnit` applies if the header names
 * no unit, and `riderFtpW` if it names no FTP.
 */
export function parseCourse(
  text: string,
  defaultUnit: CourseUnit | undefined,
  riderFtpW: number,
): WorkoutSource {
  const sections = splitSections(text);
  const headerLines = sections.get('COURSE HEADER') ?? [];
  const header = parseHeader(headerLines);
  const unit = findUnit(headerLines) ?? defaultUnit;
  if (!unit) {
    throw new FileError('This file’s header needs the line MINUTES WATTS or MINUTES PERCENT.');
  }
  if (!sections.has('END COURSE DATA')) {
    throw new FileError('This file is incomplete: the line [END COURSE DATA] is missing.');
  }
  const pctPerUnit = unit === 'watts' ? 100 / (parseHeaderFtp(header) || riderFtpW) : 1;
  const points = (sections.get('COURSE DATA') ?? []).flatMap((line) =>
    parsePoint(line, unit, pctPerUnit),
  );
  return {
    name: header.get('FILENAME')?.replace(/^[a-z]:.*\\|\.(erg|mrc)$/gi, '') ?? '',
    description: header.get('DESCRIPTION') ?? '',
    steps: connectPoints(points, parseLabels(sections)),
    powerHint: `In this file, 75 means 75 ${unit === 'watts' ? 'W' : '%'}.`,
  };
}

/** Maps each upper-case `[NAME]` to the lines after it, without empty lines and comments. */
function splitSections(fileText: string): Map<string, Line[]> {
  const sections = new Map<string, Line[]>();
  let lines: Line[] = [];
  fileText.split(/\r\n?|\n/).forEach((rawText, index) => {
    const text = rawText.trim();
    const name = /^\[([^\]]+)\]/.exec(text)?.[1]?.trim().toUpperCase().replace(/\s+/g, ' ');
    if (name) {
      lines = sections.get(name) ?? [];
      sections.set(name, lines);
    } else if (!/^(;|#|\/\/|$)/.test(text)) {
      lines.push({ lineNumber: index + 1, text });
    }
  });
  return sections;
}

/** Keys are in upper case, without spaces. */
function parseHeader(lines: Line[]): Map<string, string> {
  return new Map(
    lines.map(({ text }) => {
      const [key = '', ...valueParts] = text.split('=');
      return [key.replace(/\s/g, '').toUpperCase(), valueParts.join('=').trim()];
    }),
  );
}

/** Returns 0 if the header has no FTP. */
function parseHeaderFtp(header: Map<string, string>): number {
  const [text] = splitFields(header.get('FTP') ?? '');
  const ftpW = text ? parseDecimal(text.replace(/w$/i, '')) : 0;
  if (Number.isNaN(ftpW)) {
    throw new FileError(`This file’s FTP is ${quoteExcerpt(text!)}. It must be a number of watts.`);
  }
  return ftpW;
}

function findUnit(headerLines: Line[]): CourseUnit | undefined {
  const unitLine = headerLines.find(({ text }) => /^(minutes|seconds|distance)\s/i.test(text));
  if (!unitLine) return undefined;
  if (/^minutes\s+watts/i.test(unitLine.text)) return 'watts';
  if (/^minutes\s+(percent|ftp|%)/i.test(unitLine.text)) return 'percent';
  throw new FileError(
    `This file’s columns are ${quoteExcerpt(unitLine.text)}. Only minutes with watts or percent can be imported.`,
  );
}

function splitFields(text: string): string[] {
  return text
    .split(/;|#|\/\//)[0]!
    .trim()
    .split(/\s+/);
}

function parsePoint(
  { lineNumber, text }: Line,
  unit: CourseUnit,
  pctPerUnit: number,
): CoursePoint[] {
  const [minutesText = '', valueText = '', suffix = ''] = splitFields(
    text.replace(/(\d)(%|w\b)/i, '$1 $2'),
  );
  if (valueText.toUpperCase() === 'LAP') return [];
  if (unit === 'percent' && /^w(atts)?$/i.test(suffix)) {
    throw new FileError(`Line ${lineNumber} is in watts, but this file’s column is percent.`);
  }
  const timeSec = Math.round(parseDecimal(minutesText) * 60);
  const pct = parseDecimal(valueText) * (suffix === '%' ? 1 : pctPerUnit);
  if (Number.isNaN(timeSec + pct)) {
    throw new FileError(
      `Line ${lineNumber} is ${quoteExcerpt(text)}. It must be minutes and power, separated by a tab or space.`,
    );
  }
  if (unit === 'watts' && suffix !== '%') {
    for (const powerText of [valueText, `${valueText} ${suffix}`]) {
      assertUnambiguousNumber(powerText, `The power in line ${lineNumber}`);
    }
  }
  return [{ lineNumber, timeSec, pct }];
}

/** Returns labels by start time in seconds. */
function parseLabels(sections: Map<string, Line[]>): Map<number, string> {
  const labels = new Map<number, string>();
  for (const { text } of sections.get('COURSE TEXT') ?? []) {
    const [secondsText = '', ...words] = text.split(/\s+/);
    const hasDisplayTime = !Number.isNaN(parseDecimal(words.at(-1) ?? ''));
    labels.set(parseDecimal(secondsText), (hasDisplayTime ? words.slice(0, -1) : words).join(' '));
  }
  for (const { text } of sections.get('INTERVAL DATA') ?? []) {
    const [minutesText = '', , ...words] = text.split(/\s+/);
    labels.set(Math.round(parseDecimal(minutesText) * 60), words.join(' '));
  }
  return labels;
}

/** Power is linear between points; two points at the same time make a step change. */
function connectPoints(points: CoursePoint[], labels: Map<number, string>): SourceStep[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1] ?? { ...end, timeSec: 0 };
    if (end.timeSec < start.timeSec) {
      throw new FileError(
        `Line ${end.lineNumber} goes back in time. Minutes must count from the start of the workout.`,
      );
    }
    if (end.timeSec === start.timeSec) return [];
    return {
      durationSec: end.timeSec - start.timeSec,
      target: start.pct || end.pct ? { startPct: start.pct, endPct: end.pct } : null,
      label: labels.get(start.timeSec),
    };
  });
}
