import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { NeuralNetwork } from '@nlpjs/neural';
import backgroundPhrases from './backgroundPhrases.json';
import { isSubjectConcept, stemWord } from './lexicon';
import { isFamiliarStem } from './spelling';
import trainingPhrases from './trainingPhrases.json';
import { parseUtterance, type Utterance } from './utterance';

/** The phrases in trainingPhrases.json are model-written and model-labelled. */
export type KnownIntent = keyof typeof trainingPhrases;

const INTENTS = Object.keys(trainingPhrases) as KnownIntent[];
const FEATURE_WEIGHTS = { stem: 0.7, bigram: 0.6, aspect: 0.7, subject: 1.2 };
/** With the default `learningRate`, the last few examples dominate the weights. */
const TRAINING_SETTINGS = { iterations: 12, learningRate: 0.15 };

/** Unfamiliar words share one token, so that "my ? is ?" says something about unseen wording. */
function convertToToken(word: string): string {
  if (/^\d/.test(word)) return word.replace(/\d+/g, '0');
  const stem = stemWord(word);
  return isFamiliarStem(stem) ? stem : '?';
}

function extractFeatures({ words, concepts }: Utterance): Record<string, number> {
  const features: Record<string, number> = {};
  const tokens = words.map(convertToToken);
  tokens.forEach((token, index) => {
    features[`stem:${token}`] = FEATURE_WEIGHTS.stem;
    features[`bigram:${tokens[index - 1] ?? '^'} ${token}`] = FEATURE_WEIGHTS.bigram;
  });
  for (const concept of concepts) {
    features[`concept:${concept}`] =
      FEATURE_WEIGHTS[isSubjectConcept(concept) ? 'subject' : 'aspect'];
  }
  return features;
}

/** Lets the server answer other requests between one intent and the next. */
async function mapIntents<T>(transform: (intent: KnownIntent) => T): Promise<T[]> {
  const results: T[] = [];
  for (const intent of INTENTS) {
    await yieldToEventLoop();
    results.push(transform(intent));
  }
  return results;
}

function createExamples(phrases: string[], label?: KnownIntent) {
  return phrases.map((phrase, index) => ({
    label,
    input: extractFeatures(parseUtterance(phrase)),
    position: index / phrases.length,
  }));
}

/**
 * Trains one network for each intent, against all the others and against `backgroundPhrases`:
 * remarks that ask nothing, without which every statement would resemble a symptom.
 */
export async function trainNetworks() {
  const examplesByIntent = await mapIntents((intent) =>
    createExamples(trainingPhrases[intent], intent),
  );
  // Gradient descent favours the examples it saw last, so the intents are interleaved.
  const examples = [...examplesByIntent.flat(), ...createExamples(backgroundPhrases)].sort(
    (a, b) => a.position - b.position,
  );
  return mapIntents((intent) => {
    const network = new NeuralNetwork({ ...TRAINING_SETTINGS });
    network.train(
      examples.map(({ input, label }) => ({ input, output: { score: Number(label === intent) } })),
    );
    return { intent, network };
  });
}

let networks: ReturnType<typeof trainNetworks> | undefined;

/** Returns a score from 0 to about 1 for each intent. The first call trains the model. */
export async function scoreIntents(utterance: Utterance) {
  networks ??= trainNetworks();
  const features = extractFeatures(utterance);
  return (await networks).map(({ intent, network }) => ({
    intent,
    score: network.run(features).score!,
  }));
}
