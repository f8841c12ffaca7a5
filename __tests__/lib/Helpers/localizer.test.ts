import {createLocalizer} from '../../../lib/Helpers/localizer';
import {TODAY} from '../../support/builders';

test.each([
  ['ko', '2027-05-22T14:00', '5월 22일 (토) 오후 2:00'],
  ['en', '2027-05-22T14:00', 'Sat 22 May 2:00 PM'],
  ['ko', '2028-01-01', '2028년 1월 1일 (토)'],
  ['ko', '2027-03-14T02:30', '3월 14일 (일) 오전 2:30'],
])('formats in %s the date %s', (language, dateTime, expected) => {
  expect(createLocalizer(language, TODAY).formatDateTime(dateTime)).toBe(
    expected,
  );
});

test('keeps interpolation syntax in a title as text', () => {
  const title = '$t(common.save) {{time}} $& <b>';
  const {t} = createLocalizer('en', TODAY);

  expect(t('campaign.visitConflict', {title, time: '3:00 PM'})).toBe(
    `You have another visit at 3:00 PM: ${title}`,
  );
});
