import {joinPatterns} from '../textSpans';

/** One type of evidence. It counts once, and a negative `score` is counter-evidence. */
interface Signal {
  pattern: RegExp;
  score: number;
}

export type SignalTable = Record<string, Signal>;

export function createSignal(score: number, ...patterns: RegExp[]): Signal {
  return {pattern: joinPatterns(...patterns), score};
}

export function sumScores(scores: number[]): number {
  return scores.reduce((total, score) => total + score, 0);
}

export function scoreSignals(text: string, signals: SignalTable): number {
  return sumScores(
    Object.values(signals)
      .filter(({pattern}) => pattern.test(text))
      .map(({score}) => score),
  );
}
