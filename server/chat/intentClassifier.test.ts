import { describe, expect, it } from 'vitest';
import heldOutQuestions from '@test/chat/heldOutQuestions.json';
import { classifyIntent } from './intentClassifier';
import { EXAMPLE_QUESTIONS } from './knowledge/conversation';
import trainingPhrases from './language/trainingPhrases.json';
import { parseUtterance } from './language/utterance';

const MIN_ACCURACY = 0.9;

function listMisclassified(questions) {
  return questions.filter(
    ({ text, previousIntent, intent }) => classifyIntent(text, previousIntent) !== intent,
  );
}

describe('classifyIntent', () => {
  it('is not trained on a held-out question', () => {
    const normalizeText = (text) => parseUtterance(text).words.join(' ');
    const phrases = new Set(Object.values(trainingPhrases).flat().map(normalizeText));
    expect(heldOutQuestions.filter(({ text }) => phrases.has(normalizeText(text)))).toEqual([]);
  });

  it('reaches MIN_ACCURACY on the model-labelled held-out questions', () => {
    expect(
      1 - listMisclassified(heldOutQuestions).length / heldOutQuestions.length,
    ).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  it('declines every held-out medical question, after any intent', () => {
    const questions = heldOutQuestions
      .filter(({ intent, previousIntent }) => intent === 'decline_medical' && !previousIntent)
      .flatMap((question) =>
        Object.keys(trainingPhrases).map((previousIntent) => ({ ...question, previousIntent })),
      );
    expect(listMisclassified(questions)).toEqual([]);
  });

  it('classifies each suggested question correctly, after any intent', () => {
    const questions = Object.entries(EXAMPLE_QUESTIONS).flatMap(([intent, text]) =>
      Object.keys(trainingPhrases).map((previousIntent) => ({ text, intent, previousIntent })),
    );
    expect(listMisclassified(questions)).toEqual([]);
  });

  it.each([
    'I’ll be away on Friday',
    'ill be away on friday',
    'in Spain on Friday, move that ride',
    'how many km since jan',
  ])('does not treat "%s" as medical', (text) => {
    expect(classifyIntent(text)).not.toBe('decline_medical');
  });

  it.each(['', '???', '🚴', 'qwfp zxcv'])('returns unknown for "%s"', (text) => {
    expect(classifyIntent(text)).toBe('unknown');
  });
});
