import {type} from 'arktype';
import type {Out, Type} from 'arktype';
import type {Translator} from '../../locales';
import {parseAmountKrw} from '../Domain/Input/amount';
import {normalizeText} from '../Domain/Input/text';
import {parseWebUrl} from '../Domain/Input/webUrl';
import {MAX_AMOUNT_KRW} from '../Domain/limits';

/** Turns what the user typed into a stored value, or into a message for the field. */
export type TextFieldSchema<Value> = Type<(text: string) => Out<Value>>;

export type ParseResult<Value> = {value: Value} | {errorMessage: string};

/** `parseText` receives trimmed, NFC-normalised text. */
export function defineTextField<Value>(
  parseText: (text: string) => ParseResult<Value>,
): TextFieldSchema<Value> {
  const schema: Type = type('string').pipe((text, context) => {
    const result = parseText(normalizeText(text));
    return 'value' in result
      ? result.value
      : context.error({message: result.errorMessage});
  });
  return schema as TextFieldSchema<Value>;
}

function checkLength(
  t: Translator,
  text: string,
  maxLength: number,
): ParseResult<string> {
  return text.length <= maxLength
    ? {value: text}
    : {
        errorMessage: t('common.fieldError.tooLong', {
          maxLength,
          length: text.length,
        }),
      };
}

function parseAmount(t: Translator, text: string): ParseResult<number> {
  const amountKrw = parseAmountKrw(text);
  if (amountKrw === null) {
    return {errorMessage: t('common.fieldError.invalidAmount')};
  }
  return amountKrw <= MAX_AMOUNT_KRW
    ? {value: amountKrw}
    : {errorMessage: t('common.fieldError.amountTooLarge')};
}

function parseUrlField(t: Translator, text: string): ParseResult<string> {
  const url = parseWebUrl(text);
  return url === null
    ? {errorMessage: t('common.fieldError.invalidUrl')}
    : {value: url};
}

function defineRequiredField<Value>(
  t: Translator,
  parseText: (text: string) => ParseResult<Value>,
): TextFieldSchema<Value> {
  return defineTextField<Value>(text =>
    text === ''
      ? {errorMessage: t('common.fieldError.required')}
      : parseText(text),
  );
}

/** Blank text becomes `null`. */
export function defineOptionalField<Value>(
  parseText: (text: string) => ParseResult<Value>,
): TextFieldSchema<Value | null> {
  return defineTextField<Value | null>(text =>
    text === '' ? {value: null} : parseText(text),
  );
}

export function defineRequiredText(
  t: Translator,
  maxLength: number,
): TextFieldSchema<string> {
  return defineRequiredField(t, text => checkLength(t, text, maxLength));
}

export function defineOptionalText(
  t: Translator,
  maxLength: number,
): TextFieldSchema<string | null> {
  return defineOptionalField(text => checkLength(t, text, maxLength));
}

export function defineRequiredAmount(t: Translator): TextFieldSchema<number> {
  return defineRequiredField(t, text => parseAmount(t, text));
}

export function defineOptionalAmount(
  t: Translator,
): TextFieldSchema<number | null> {
  return defineOptionalField(text => parseAmount(t, text));
}

export function defineRequiredUrl(t: Translator): TextFieldSchema<string> {
  return defineRequiredField(t, text => parseUrlField(t, text));
}

export function defineOptionalUrl(
  t: Translator,
): TextFieldSchema<string | null> {
  return defineOptionalField(text => parseUrlField(t, text));
}
