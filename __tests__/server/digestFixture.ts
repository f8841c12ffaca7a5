import {sendDigests} from '../../functions/src/digest/sendDigests';
import {storePhone} from '../../functions/src/phone/storePhone';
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
export const SUBSCRIPTION = {alimtalkOptIn: true};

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
  phone = PHONE,
  profile = {},
  records = [buildDueRecord({userId})],
} = {}) {
  await storePhone(context, userId, phone);
  await pushProfile(userId, {...SUBSCRIPTION, displayName: userId, ...profile});
  await pushRecords(userId, records);
}

/** Runs the job at a wall-clock time in Seoul. */
export function runJobAt(
  time,
  {date = TODAY, options = undefined, getSender = () => ({sendMessage})} = {},
) {
  clock.now = getSeoulInstant(time, date);
  return sendDigests(context, getSender, options);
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
