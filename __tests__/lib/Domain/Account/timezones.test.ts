import {
  COMMON_TIMEZONES,
  listTimezones,
} from '../../../../lib/Domain/Account/timezones';

test("lists the current zone and the device's before the common ones", () => {
  expect(listTimezones('Africa/Cairo', 'America/Lima')).toEqual([
    'Africa/Cairo',
    'America/Lima',
    ...COMMON_TIMEZONES,
  ]);
});

test('lists a zone once', () => {
  expect(listTimezones('Asia/Seoul', 'Asia/Seoul')).toEqual(COMMON_TIMEZONES);
});

test('omits a zone that Intl rejects', () => {
  expect(listTimezones('Asia/Seoul', 'Invalid/Zone')).toEqual(COMMON_TIMEZONES);
});
