/** @jest-environment node */
import {getNextDigestAt} from '../../../functions/src/digest/digestSchedule';
import {buildProfile, TODAY} from '../../support/builders';

const PHONE = '+821012345678';

function getSeoulInstant(day, time) {
  return Date.parse(`2027-05-${day}T${time}+09:00`);
}

function computeSchedule({now, user = {}, profile = {}}) {
  return getNextDigestAt(
    {phone: PHONE, lastDigest: null, ...user},
    buildProfile({alimtalkOptIn: true, ...profile}),
    now,
  );
}

test.each([
  ['07:59:59', 12],
  ['08:00:59', 12],
  ['08:01:00', 13],
])('an opt-in at %s on 12 May first sends on %i May', (time, expectedDay) => {
  expect(computeSchedule({now: getSeoulInstant(12, time)})).toBe(
    getSeoulInstant(expectedDay, '08:00'),
  );
});

test.each([
  ['without consent', {profile: {alimtalkOptIn: false}}],
  ['without a number', {user: {phone: null}}],
])('schedules nothing %s', (_, overrides) => {
  expect(
    computeSchedule({now: getSeoulInstant(12, '07:00'), ...overrides}),
  ).toBeNull();
});

test("keeps today's digest when the send time moves into the past", () => {
  const nextDigestAt = computeSchedule({
    now: getSeoulInstant(12, '07:30'),
    user: {nextDigestAt: getSeoulInstant(12, '08:00')},
    profile: {summaryTime: '07:00'},
  });

  expect(nextDigestAt).toBe(getSeoulInstant(12, '07:00'));
});

test('leaves a pending retry in place', () => {
  const retryAt = getSeoulInstant(12, '08:15');
  const user = {
    nextDigestAt: retryAt,
    lastDigest: {date: TODAY, sentState: 'queued'},
  };

  expect(computeSchedule({now: getSeoulInstant(12, '08:05'), user})).toBe(
    retryAt,
  );
});

test('keeps the wall-clock time across a daylight saving change', () => {
  const nextDigestAt = computeSchedule({
    now: Date.parse('2027-03-13T09:00-08:00'),
    profile: {timezone: 'America/Los_Angeles'},
  });

  expect(nextDigestAt).toBe(Date.parse('2027-03-14T08:00-07:00'));
});
