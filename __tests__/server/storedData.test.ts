import {syncPull} from '../../functions/src/sync/syncHandlers';
import {syncRecordSchema} from '../../lib/Domain/records';
import documents from '../fixtures/storedData/firestore.v1.json';
import {USER_ID} from '../support/builders';
import {runJobAt} from './digestFixture';
import {context, listMessages, PHONE} from './phoneFixture';
import {buildCallableRequest} from './support/emulators';

// The fixture is what a deployed server has stored. Never edit it: add a migration instead.
describe('Firestore data in format version 1', () => {
  beforeEach(async () => {
    for (const [path, fields] of Object.entries(documents)) {
      await context.firestore.doc(path).set(fields);
    }
  });

  test('is pulled as valid records', async () => {
    const {records} = await syncPull(
      context,
      buildCallableRequest(USER_ID, {since: null}),
    );

    expect(syncRecordSchema.array().assert(records)).toHaveLength(4);
  });

  test('produces the scheduled digest', async () => {
    await runJobAt('08:00');

    expect(listMessages()).toMatchObject([
      {phone: PHONE, text: expect.stringContaining('노을결필름 웨딩 스냅')},
    ]);
  });
});
