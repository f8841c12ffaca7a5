/** A half-open range of indexes in one sentence. */
export interface Span {
  start: number;
  end: number;
}

export interface Token<Value> extends Span {
  value: Value;
}

/** `readValue` returns `null` to reject a match. */
export type TokenRule<Value> = [
  pattern: RegExp,
  readValue: (match: RegExpExecArray) => Value | null,
];

/** Replaces text that an earlier step has read, so that indexes stay valid. */
const MASK = '\ufffc';

export function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(pattern => pattern.source).join('|'), 'i');
}

export function hasHangul(text: string): boolean {
  return /[가-힣]/.test(text);
}

/** Of overlapping spans, keeps the earliest and then the longest. */
export function removeOverlaps<Item extends Span>(spans: Item[]): Item[] {
  const sortedSpans = [...spans].sort(
    (left, right) => left.start - right.start || right.end - left.end,
  );
  const keptSpans: Item[] = [];
  for (const span of sortedSpans) {
    if (span.start >= (keptSpans.at(-1)?.end ?? 0)) {
      keptSpans.push(span);
    }
  }
  return keptSpans;
}

export function findTokens<Value>(
  text: string,
  rules: TokenRule<Value>[],
): Token<Value>[] {
  // Most rules do not match, and `test` is much cheaper than the copy that `matchAll` needs.
  const tokens = rules
    .filter(([pattern]) => pattern.test(text))
    .flatMap(([pattern, readValue]) =>
      [...text.matchAll(new RegExp(pattern, `${pattern.flags}g`))].flatMap(
        match => {
          const value = readValue(match);
          return value === null
            ? []
            : {start: match.index, end: match.index + match[0].length, value};
        },
      ),
    );
  return removeOverlaps(tokens);
}

/** Maps each meaning to the words that express it. */
export type Vocabulary<Meaning extends string> = Record<Meaning, RegExp>;

export function findTerms<Meaning extends string>(
  text: string,
  vocabulary: Vocabulary<Meaning>,
): Token<Meaning>[] {
  const meanings = Object.keys(vocabulary) as Meaning[];
  return findTokens(
    text,
    meanings.map(meaning => [vocabulary[meaning], () => meaning]),
  );
}

/** `spans` must be sorted and must not overlap. */
export function maskSpans(text: string, spans: Span[]): string {
  let maskedText = '';
  for (const {start, end} of spans) {
    maskedText +=
      text.slice(maskedText.length, start) + MASK.repeat(end - start);
  }
  return maskedText + text.slice(maskedText.length);
}

/** Merges each token into the previous one when `mergeValues` returns a value for the pair. */
export function mergeAdjacentTokens<Value>(
  text: string,
  tokens: Token<Value>[],
  mergeValues: (left: Value, gap: string, right: Value) => Value | null,
): Token<Value>[] {
  const mergedTokens: Token<Value>[] = [];
  for (const token of tokens) {
    const previous = mergedTokens.at(-1);
    const value =
      previous &&
      mergeValues(
        previous.value,
        text.slice(previous.end, token.start),
        token.value,
      );
    if (previous && value) {
      mergedTokens.splice(-1, 1, {
        start: previous.start,
        end: token.end,
        value,
      });
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}
