import {type} from 'arktype';
import {PHONE_CODE_LENGTH} from '../phoneCode';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = type('string.email');

export function isEmailAddress(text: string): boolean {
  return emailSchema.allows(text);
}

/** Finds the code in typed or pasted text, such as `123 456` or the whole message. */
export function parsePhoneCode(text: string): string | null {
  const digitGroups = text
    .normalize('NFKC')
    .replace(/[\s-]/g, '')
    .match(/\d+/g);
  return digitGroups?.find(group => group.length === PHONE_CODE_LENGTH) ?? null;
}
