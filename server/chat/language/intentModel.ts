import { NeuralNetwork } from '@nlpjs/neural';
import { isSubjectConcept, stemWord } from './lexicon';
import trainingPhrases from './trainingPhrases.json';
import { parseUtterance, type Utterance } from './utterance';

/** The phrases in trainingPhrases.json are model-written and model-labelled. */
export type KnownIntent = keyof typeof trainingPhrases;

const FEATURE_WEIGHTS = { stem: 0.7, bigram: 0.5, aspect: 0.7, subject: 1.2 };
const TRAINING_EPOCH_COUNT = 12;

function extractFeatures({ words, concepts }: Utterance): Record<string, number> {
  const features: Record<string, number> = {};
  const stems = words.map((word) =>
    /^\d/.test(word) ? word.replace(/\d+/g, '0') : stemWord(word),
  );
  stems.forEach((stem, index) => {
    features[`stem:${stem}`] = FEATURE_WEIGHTS.stem;
    features[`bigram:${stems[index - 1] ?? '^'} ${stem}`] = FEATURE_WEIGHTS.bigram;
  });
  for (const concept of concepts) {
    features[`concept:${concept}`] =
      FEATURE_WEIGHTS[isSubjectConcept(concept) ? 'subject' : 'aspect'];
  }
  return features;
}

function trainNetwork(): NeuralNetwork {
  // Gradient descent favours the examples it saw last, so the intents are interleaved.
  const corpus = Object.entries(trainingPhrases)
    .flatMap(([intent, phrases]) =>
      phrases.map((phrase, index) => ({
        input: extractFeatures(parseUtterance(phrase)),
        output: { [intent]: 1 },
        position: index / phrases.length,
      })),
    )
    .sort((a, b) => a.position - b.position);
  const trainedNetwork = new NeuralNetwork({ iterations: TRAINING_EPOCH_COUNT });
  trainedNetwork.train(corpus);
  return trainedNetwork;
}

let network: NeuralNetwork | undefined;

/** Returns a score from 0 to about 1 for each intent. The first call trains the model. */
export function scoreIntents(utterance: Utterance): { intent: KnownIntent; score: number }[] {
  network ??= trainNetwork();
  return Object.entries(network.run(extractFeatures(utterance))).map(([intent, score]) => ({
    intent: intent as KnownIntent,
    score,
  }));
}
