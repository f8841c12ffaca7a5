import {getDeviceLocale} from '../../../lib/Native/deviceLocale';

function setSystemLocale(locale: string, timeZone: string) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({locale, timeZone});
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ko', 'ko'],
  ['ko-US', 'ko'],
  ['en-KR', 'en'],
  ['ja-JP', 'en'],
  ['kok-IN', 'en'],
])('maps the locale %s to the language %s', (locale, expectedLanguage) => {
  setSystemLocale(locale, 'Asia/Seoul');

  expect(getDeviceLocale().language).toBe(expectedLanguage);
});

test.each([
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['GMT+09:00', 'Asia/Seoul'],
])('maps the system timezone %s to %s', (timeZone, expectedTimezone) => {
  setSystemLocale('ko-KR', timeZone);

  expect(getDeviceLocale().timezone).toBe(expectedTimezone);
});
