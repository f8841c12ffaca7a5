import {type} from 'arktype';
import {onCall} from 'firebase-functions/https';
import {sendDigests} from '../../functions/src/digest/sendDigests';
import {getUsersCollection} from '../../functions/src/shared/firestoreLayout';
import {parseRequestData} from '../../functions/src/shared/requestGuards';
import type {ServerContext} from '../../functions/src/shared/serverContext';
import {purgeDeletedRecords} from '../../functions/src/sync/purgeDeletedRecords';
import {FUNCTIONS_REGION} from '../../lib/Domain/functionsRegion';
import {loadDevContext, setClockOffset} from './devClock';
import type {DevListOutboxResponse, DevRunDigestResponse} from './devProtocol';
import {createOutboxSender, listOutboxMessages} from './outbox';

const OPTIONS = {region: FUNCTIONS_REGION};

const setClockSchema = type({offsetMs: 'number.integer'});

/**
 * A schedule made before the clock was set back points past today. The job
 * still checks each user's consent, send time and earlier digests.
 */
async function markSubscribersDue({
  firestore,
  getNow,
}: ServerContext): Promise<void> {
  const now = getNow();
  const snapshot = await getUsersCollection(firestore)
    .where('nextDigestAt', '>', now)
    .get();
  await Promise.all(
    snapshot.docs
      .filter(document => document.data().lastDigest?.sentState !== 'queued')
      .map(document => document.ref.update({nextDigestAt: now})),
  );
}

export const devListOutbox = onCall(
  OPTIONS,
  async (): Promise<DevListOutboxResponse> => ({
    messages: await listOutboxMessages(),
  }),
);

export const devSetClock = onCall(OPTIONS, request =>
  setClockOffset(parseRequestData(setClockSchema, request.data).offsetMs),
);

export const devRunDigest = onCall(
  OPTIONS,
  async (): Promise<DevRunDigestResponse> => {
    const context = await loadDevContext();
    await markSubscribersDue(context);
    return sendDigests(context, () => createOutboxSender('digest'));
  },
);

export const devRunPurge = onCall(OPTIONS, async () => {
  await purgeDeletedRecords(await loadDevContext());
});
