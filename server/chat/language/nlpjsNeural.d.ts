declare module '@nlpjs/neural' {
  type Vector = Record<string, number>;

  export class NeuralNetwork {
    constructor(settings?: { iterations?: number; learningRate?: number; momentum?: number });
    train(corpus: { input: Vector; output: Vector }[]): void;
    /** The result object is reused by the next call. */
    run(input: Vector): Vector;
  }
}
