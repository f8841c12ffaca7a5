const LINE_BREAK_PATTERN = /\r\n?|[\u0085\u2028\u2029]/g;
const KEYCAP_PATTERN = /(\d)\ufe0f?\u20e3/g;
const CIRCLED_NUMBER_PATTERN = /[①-⑳]/g;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const ARROW_PATTERN = /[➡➔➜⇒]|[-=]>/g;
const POINTER_PATTERN = /[▶▸►▷]/g;
const EMOJI_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/gu;
// NFKC would turn the compatibility jamo of "ㅠㅠ" and "ㄴ" into conjoining jamo.
const NON_JAMO_PATTERN = /[^ㄱ-ㆎ]+/g;

/**
 * Gives every encoding of a notice one form: composed Hangul, ASCII digits,
 * single spaces, no emoji and no blank lines. Tabs stay, as they separate table cells.
 */
export function normalizeNotice(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(KEYCAP_PATTERN, '$1) ')
    .replace(CIRCLED_NUMBER_PATTERN, '$&) ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(NON_JAMO_PATTERN, run => run.normalize('NFKC'))
    .replace(ARROW_PATTERN, '→')
    .replace(POINTER_PATTERN, '▸')
    .replace(/[∼〜〰]/g, '~')
    .replace(/[❌✖]/g, ' X ')
    .replace(EMOJI_PATTERN, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/[ㆍ・]/g, '·')
    .replace(/[│┃]/g, '|')
    .replace(/[〔【]/g, '[')
    .replace(/[〕】]/g, ']')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[^\S\n]+/g, run =>
      run.includes('\t') ? run.replace(/[^\t]/g, '') : ' ',
    )
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .join('\n');
}
