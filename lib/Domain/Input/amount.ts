const KOREAN_DIGITS = '영일이삼사오육칠팔구';

const UNIT_VALUES: [unit: string, value: number][] = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
  ['십', 10],
];

const INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;
const DECIMAL_PATTERN = /^\d+\.\d{1,4}$/;

function parseMultiplier(text: string, unitIndex: number): number {
  if (text === '') {
    return 1;
  }
  return DECIMAL_PATTERN.test(text)
    ? Number(text)
    : parseNumeral(text, unitIndex);
}

/** Parses `text` with the units from `unitIndex` on; returns NaN when it is malformed. */
function parseNumeral(text: string, unitIndex: number): number {
  if (unitIndex === UNIT_VALUES.length) {
    if (text.length === 1 && KOREAN_DIGITS.includes(text)) {
      return KOREAN_DIGITS.indexOf(text);
    }
    return INTEGER_PATTERN.test(text) ? Number(text.replace(/,/g, '')) : NaN;
  }

  const [unit, unitValue] = UNIT_VALUES[unitIndex];
  const splitIndex = text.indexOf(unit);
  if (splitIndex === -1) {
    return parseNumeral(text, unitIndex + 1);
  }
  const multiplier = parseMultiplier(text.slice(0, splitIndex), unitIndex + 1);
  const suffix = text.slice(splitIndex + 1);
  const remainder = suffix === '' ? 0 : parseNumeral(suffix, unitIndex + 1);
  // toFixed removes binary rounding error, as in 1.1 * 100.
  const product = Number((multiplier * unitValue).toFixed(4));
  return remainder < unitValue ? product + remainder : NaN;
}

/**
 * Parses won as people write it: `50,000`, `50000원`, `5만`, `1.5만`, `만오천원`.
 * Returns `null` for negative, fractional and malformed input.
 */
export function parseAmountKrw(text: string): number | null {
  const numeral = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/^(₩|\\|krw)|(원|won|krw)$/gi, '');
  const amountKrw = parseNumeral(numeral, 0);
  return Number.isInteger(amountKrw) ? amountKrw : null;
}
