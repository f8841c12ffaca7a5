import {sendDigests} from '../../functions/src/digest/sendDigests';
import {recordVerification} from '../../functions/src/phone/verification';
import {buildCampaign, TODAY, USER_ID} from '../support/builders';
import {
  clock,
  context,
  PHONE,
  pushProfile,
  pushRecords,
  sendMessage,
} from './phoneFixture';

export const TOMORROW = '2027-05-13';
export const SUBSCRIPTION = {phone: PHONE, alimtalkOptIn: true};

export function getSeoulInstant(time, date = TODAY) {
  return Date.parse(`${date}T${time}+09:00`);
}

export function buildDueRecord(overrides = {}) {
  return {
    type: 'campaign',
    data: buildCampaign({reviewDeadline: TODAY, ...overrides}),
  };
}

/** By default the subscriber has one campaign due today and a send time of 08:00 in Seoul. */
export async function createSubscriber({
  userId = USER_ID,
  profile = {},
  records = [buildDueRecord({userId})],
} = {}) {
  await recordVerification(context, userId, PHONE);
  await pushProfile(userId, {...SUBSCRIPTION, displayName: userId, ...profile});
  await pushRecords(userId, records);
}

/** Runs the job at a wall-clock time in Seoul. */
export function runJobAt(time, {date = TODAY, options = undefined} = {}) {
  clock.now = getSeoulInstant(time, date);
  return sendDigests(context, {sendMessage}, options);
}

export async function readDigest(date = TODAY) {
  return (
    await context.firestore.doc(`users/${USER_ID}/digests/${date}`).get()
  ).data();
}

export function pushProfileAt(time, fields) {
  clock.now = getSeoulInstant(time);
  return pushProfile(USER_ID, {...SUBSCRIPTION, ...fields});
}
