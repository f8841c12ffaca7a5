import {type} from 'arktype';
import type {Type} from 'arktype';
import type {Translator} from '../../locales';
import {
  isEmailAddress,
  MIN_PASSWORD_LENGTH,
  parsePhoneCode,
} from '../Domain/Account/credentials';
import {parseMobileNumber} from '../Domain/Input/phone';
import {PHONE_CODE_LENGTH} from '../Domain/phoneCode';
import {defineTextField} from './formFields';
import type {TextFieldSchema} from './formFields';

function defineParsedField(
  parseText: (text: string) => string | null,
  errorMessage: string,
): TextFieldSchema<string> {
  return defineTextField<string>(text => {
    const value = parseText(text);
    return value === null ? {errorMessage} : {value};
  });
}

export function defineEmailField(t: Translator): TextFieldSchema<string> {
  return defineParsedField(
    text => (isEmailAddress(text) ? text : null),
    t('account.error.invalidEmail'),
  );
}

export function definePhoneField(t: Translator): TextFieldSchema<string> {
  return defineParsedField(parseMobileNumber, t('account.error.invalidPhone'));
}

export function definePhoneCodeField(t: Translator): TextFieldSchema<string> {
  return defineParsedField(
    parsePhoneCode,
    t('account.phone.incompleteCode', {digitCount: PHONE_CODE_LENGTH}),
  );
}

/**
 * A password is never trimmed or normalised. Only a new one has a minimum
 * length, because Firebase's reset page accepts shorter passwords.
 */
export function definePasswordField(
  t: Translator,
  isNew: boolean,
): Type<string> {
  const minLength = isNew ? MIN_PASSWORD_LENGTH : 1;
  const message = isNew
    ? t('account.email.passwordRule', {minLength})
    : t('account.email.passwordRequired');
  return type('string').narrow(
    (password, context) =>
      password.length >= minLength || context.reject({message}),
  );
}
