import {getTimezoneLabel} from '../../../lib/Helpers/timezoneLabel';
import {getTranslator} from '../../../locales';

test.each([
  ['Asia/Seoul', '2027-01-15', '서울 (GMT+9)'],
  ['Asia/Kolkata', '2027-01-15', '뉴델리 (GMT+5:30)'],
  ['America/New_York', '2027-01-15', '뉴욕 (GMT-5)'],
  ['America/New_York', '2027-07-15', '뉴욕 (GMT-4)'],
  ['America/Costa_Rica', '2027-01-15', 'America/Costa Rica (GMT-6)'],
])('labels %s on %s as %s', (timezone, date, expected) => {
  const t = getTranslator('ko');

  expect(getTimezoneLabel(timezone, Date.parse(date), t)).toBe(expected);
});
