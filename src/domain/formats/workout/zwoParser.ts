import { Parser } from 'htmlparser2';
import { FileError } from '../fileError';
import {
  assertStepCount,
  quoteExcerpt,
  type SourceStep,
  type WorkoutSource,
} from './workoutSource';
import { convertZwoElement } from './zwoSteps';

/** The parser's time per tag grows with the number of open tags. */
const MAX_TAG_DEPTH = 200;

/** Uses a tolerant parser: Zwift accepts a bare `&`, mismatched tags and any letter case. */
export function parseZwo(text: string): WorkoutSource {
  const steps: SourceStep[] = [];
  const textsByTag = new Map<string, string>();
  let textTag: string | null = null;
  let tagDepth = 0;
  let isInWorkout = false;
  let openStep: SourceStep | undefined;

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (++tagDepth > MAX_TAG_DEPTH)
          throw new FileError('This file has too many unclosed tags.');
        textTag = textsByTag.has(tag) ? null : tag;
        if (tag === 'workout') {
          isInWorkout = true;
        } else if (tag === 'textevent') {
          if (openStep && Number(attributes.timeoffset) === 0)
            openStep.label ??= attributes.message;
        } else if (isInWorkout) {
          assertTimedBikeWorkout(textsByTag);
          const elementSteps = convertZwoElement(tag, attributes);
          steps.push(...elementSteps);
          assertStepCount(steps.length);
          openStep = elementSteps.length === 1 ? elementSteps[0] : undefined;
        }
      },
      ontext(content) {
        if (isInWorkout && /duration\s?=/i.test(content)) {
          throw new FileError(`The step ${quoteExcerpt(content)} lacks its opening “<”.`);
        }
        if (textTag) textsByTag.set(textTag, (textsByTag.get(textTag) ?? '') + content);
      },
      onclosetag(tag) {
        tagDepth--;
        textTag = null;
        if (tag === 'workout') isInWorkout = false;
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.end(text);

  assertTimedBikeWorkout(textsByTag);
  if (steps.length > 0 && !/<\/workout(_file)?\s*>/i.test(text)) {
    throw new FileError('This file is incomplete: it ends in the middle of the workout.');
  }
  return {
    name: textsByTag.get('name') ?? textsByTag.get('n') ?? '',
    description: textsByTag.get('description') ?? '',
    steps,
    powerHint: 'In this file, 0.75 means 75 %.',
  };
}

function assertTimedBikeWorkout(textsByTag: ReadonlyMap<string, string>): void {
  const sport = textsByTag.get('sporttype')?.trim();
  if (sport && !/^(bike|ride|cycling)$/i.test(sport)) {
    throw new FileError(
      `The sport in this file is ${quoteExcerpt(sport)}. Only bike workouts can be imported.`,
    );
  }
  if (textsByTag.get('durationtype')?.trim().toLowerCase() === 'distance') {
    throw new FileError('This workout’s steps are distances. Only timed steps can be imported.');
  }
}
