import {Chrono, en, ko} from 'chrono-node';
import type {ParsedResult} from 'chrono-node';
import {toSystemDate} from '../../../../../lib/Domain/dates';
import type {LocalDate} from '../../../../../lib/Domain/dates';
import type {Token} from '../textSpans';

/**
 * A Monday in a leap year. The distance of a relative result from it is the offset
 * that the text states, which `resolveDraft` applies to the real day.
 */
export const REFERENCE_DATE: LocalDate = '2024-04-01';

// No refiners: they would merge results and hide which parts are written.
const koreanChrono = new Chrono({parsers: ko.casual.parsers, refiners: []});
const englishChrono = new Chrono({parsers: en.casual.parsers, refiners: []});

/** `readValue` returns `null` to reject a result. The tokens may overlap. */
export function parseWithChrono<Value>(
  text: string,
  readValue: (result: ParsedResult) => Value | null,
): Token<Value>[] {
  const chronos = /[a-z]/i.test(text)
    ? [koreanChrono, englishChrono]
    : [koreanChrono];
  return chronos
    .flatMap(chrono => chrono.parse(text, toSystemDate(REFERENCE_DATE)))
    .flatMap(result => {
      const value = readValue(result);
      const prefixLength =
        /^[ ,(]*(?:(?:on|at|from) )?/i.exec(result.text)?.[0].length ?? 0;
      const end = result.index + result.text.replace(/[ ,]+$/, '').length;
      return value === null
        ? []
        : {start: result.index + prefixLength, end, value};
    });
}
