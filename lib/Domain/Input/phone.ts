import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';

/** Returns the E.164 form of a mobile number; one without a country code is Korean. */
export function parseMobileNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), 'KR');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatMobileNumber(e164Phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Phone);
  if (!phoneNumber) {
    return e164Phone;
  }
  return phoneNumber.country === 'KR'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
