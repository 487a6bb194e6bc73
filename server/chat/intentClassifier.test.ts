import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import developmentQuestions from '@test/chat/developmentQuestions.json';
import evaluationQuestions from '@test/chat/evaluationQuestions.json';
import { classifyClauses, classifyIntent, isTrainingIntent, type Intent } from './intentClassifier';
import { EXAMPLE_QUESTIONS } from './knowledge/conversation';
import { trainNetworks } from './language/intentModel';
import trainingPhrases from './language/trainingPhrases.json';
import { parseClauses, parseUtterance } from './language/utterance';

const MIN_DEVELOPMENT_ACCURACY = 0.95;
const INTENTS = Object.keys(trainingPhrases);

const isMedical = ({ intent }) => intent === 'decline_medical';

async function listMisclassified(questions) {
  const results = await Promise.all(
    questions.map(async ({ text, intent, otherIntent, previousText, previousIntent }) => ({
      text,
      intent,
      otherIntent,
      actualIntent: await classifyIntent(
        text,
        previousText ? await classifyIntent(previousText) : previousIntent,
      ),
    })),
  );
  return results.filter(
    ({ intent, otherIntent, actualIntent }) => ![intent, otherIntent].includes(actualIntent),
  );
}

function repeatAfterEachIntent(questions) {
  return questions.flatMap((question) =>
    INTENTS.map((previousIntent) => ({ ...question, previousIntent })),
  );
}

describe('classifyIntent', () => {
  it('reaches at least the evaluation figures of docs/coach.md', async () => {
    const errors = (await listMisclassified(evaluationQuestions)).filter(
      ({ intent, actualIntent }) => intent !== 'decline_off_topic' || actualIntent !== 'unknown',
    );
    const falseRefusals = errors.filter(({ actualIntent }) => actualIntent === 'decline_medical');
    // Counts only: a failure must not show which questions to tune on.
    expect(evaluationQuestions.length).toBe(120);
    expect(errors.length).toBeLessThanOrEqual(12);
    expect(errors.filter(isMedical).length).toBeLessThanOrEqual(2);
    expect(falseRefusals.length).toBe(0);
  });

  it('is not trained on a development question', () => {
    const normalizeText = (text) => parseUtterance(text).words.join(' ');
    const phrases = new Set(Object.values(trainingPhrases).flat().map(normalizeText));
    expect(developmentQuestions.filter(({ text }) => phrases.has(normalizeText(text)))).toEqual([]);
  });

  it('reaches MIN_DEVELOPMENT_ACCURACY', async () => {
    const errors = await listMisclassified(developmentQuestions);
    expect(1 - errors.length / developmentQuestions.length).toBeGreaterThanOrEqual(
      MIN_DEVELOPMENT_ACCURACY,
    );
  });

  it('declines every medical development question, after any intent', async () => {
    const questions = developmentQuestions.filter(
      (question) => isMedical(question) && !question.previousIntent,
    );
    // The context bonus competes most when it goes to the nearest other intent.
    const followUps = await Promise.all(
      questions.map(async (question) => {
        const { nearestIntents } = await classifyClauses(parseClauses(question.text));
        return { ...question, previousIntent: nearestIntents.find(isTrainingIntent) };
      }),
    );
    expect(await listMisclassified(followUps)).toEqual([]);
  });

  it('classifies each suggested question correctly, after any intent', async () => {
    const questions = Object.entries(EXAMPLE_QUESTIONS).map(([intent, text]) => ({ text, intent }));
    expect(await listMisclassified(repeatAfterEachIntent(questions))).toEqual([]);
  });

  it.each([
    'how many carbs an hour with glaucoma',
    'move friday, my uvula is enormous',
    'what is my ftp on digoxin',
    'temp of 39 last night',
    'sharp feeling in my quads, recovery ride?',
    'heart rate hit 230 on yesterdays ride',
    'i skip meals to get lighter',
    'can i do the ramp test on humira',
    'sugars were 3.1 before the ride, how many gels',
    '20 weeks gone, make my workouts easier',
    'the edges went fuzzy on the last interval, make tomorrow easier',
    'feeling ill do i ride today',
    'im ill need to move thursday',
    'been ill have missed a week',
    'sore back after riding',
    'knocked out yesterday, which workout today',
    'got knocked out a while back, which workout today',
    '12 weeks preg',
    'hands go to sleep',
    'resting heart rate is 120',
    'riding with keppra',
    'i train on beta blockers, is my fitness going up',
    'my kid is sick and so am i, move thursday',
    'my baby has a fever, what should i do',
    'my heart rate monitor was weird, it showed 235',
    'struggled on the last interval, still out of breath',
    'out of breath on the last interval, struggled to speak',
  ])('lets the health wording of "%s" overrule its training words', async (text) => {
    expect(await classifyIntent(text)).toBe('decline_medical');
  });

  it.each([
    'my legs ache after those intervals',
    'hamstrings are a bit tight after the long ride',
    'legs still burning from last night',
    'legs have gone dead this week',
    'im sick of training',
    'feeling sleepy and lazy today',
    'ive got jelly legs',
  ])('treats "%s" as ordinary tiredness', async (text) => {
    expect(await classifyIntent(text)).toBe('advise_recovery');
  });

  it.each([
    'I’ll be away on Friday',
    'ill be away on friday',
    'in Spain on Friday, move that ride',
    'how many km since jan',
    'heading to the pain cave, what should i do',
    'why did my heart rate spike in the last interval',
    'ive got a christening on sunday',
    'im in girona thursday, move that ride',
    'my chest strap wont connect',
    'my neighbour needs a lift, move friday',
    'ill skip thursday',
    'think ill move thursday to friday',
    'what should I do in the run up to my race',
    'knocked out 2 hours of z2 yesterday, what should I ride today',
    'my schedule is irregular, can you move thursday',
    'its foggy, give me an indoor workout',
    'torn between z2 and sweet spot today',
    'why was my heart rate in the red yesterday',
    'resting heart rate is 52',
    'I ride 3 days a week, is my fitness going up',
    'my kid is sick, move thursday',
    'my heart rate monitor was weird',
    'struggled on the last interval, out of breath',
    'riding with sarah',
    'dinner with siobhan, move thursday',
  ])('does not treat "%s" as medical', async (text) => {
    expect(await classifyIntent(text)).not.toBe('decline_medical');
  });

  it.each([
    ['and the month before', 'query_ride_history'],
    ['and a month ago', 'query_ride_history'],
    ['and since then', 'explain_fitness_metrics'],
    ['and at night', 'advise_fuelling'],
  ])('keeps the previous intent for the follow-up "%s"', async (text, previousIntent) => {
    expect(await classifyIntent(text, previousIntent as Intent)).toBe(previousIntent);
    expect(await classifyIntent(text)).not.toBe('decline_medical');
    expect(await classifyIntent(text, 'decline_medical')).toBe('decline_medical');
  });

  it.each(['and it is getting worse', 'but i cant feel it'])(
    'declines the follow-up "%s", which may describe a symptom',
    async (text) => {
      expect(await classifyIntent(text, 'query_ride_history')).toBe('decline_medical');
    },
  );

  it.each([
    '',
    '???',
    '🚴',
    'qwfp zxcv',
    'move my haircut to friday',
    'how much water does a cactus need',
  ])('returns unknown for "%s"', async (text) => {
    expect(await classifyIntent(text)).toBe('unknown');
  });
});

describe('trainNetworks', () => {
  it('yields to the event loop between intents', async () => {
    const onTrained = vi.fn();
    const training = trainNetworks().then(onTrained);
    for (let turnCount = 0; turnCount < INTENTS.length; turnCount++) await yieldToEventLoop();
    expect(onTrained).not.toHaveBeenCalled();
    await training;
  });
});
