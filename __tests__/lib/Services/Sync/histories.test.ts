import fc from 'fast-check';
import {DAY_MS, HOUR_MS} from '../../../../lib/Domain/dates';
import {EDIT_KINDS, runHistory} from './historyRunner';

const YEAR_MS = 365 * DAY_MS;
const DEVICE_COUNT = 3;
const HISTORY_COUNT = 1000;

const buildStep = (action, fields = {}) =>
  fc.record({action: fc.constant(action), ...fields});

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const editStep = buildStep('edit', {
  deviceIndex,
  kind: fc.constantFrom('delete', 'rename', ...EDIT_KINDS),
  recordIndex: fc.nat(4),
});
const syncStep = buildStep('sync', {deviceIndex});
const purgeStep = buildStep('purge');
const requestFault = fc.record({
  outcome: fc.constantFrom(
    'deliver',
    'deliver',
    'deliver',
    'repeat',
    'dropRequest',
    'dropResponse',
  ),
  /** Runs after the server has answered and before the device has the response. */
  concurrentStep: fc.option(fc.oneof(editStep, editStep, syncStep, purgeStep), {
    freq: 2,
  }),
});
const faultySyncStep = buildStep('sync', {
  deviceIndex,
  faults: fc.array(requestFault, {maxLength: 4}),
  /** The device is killed after this many storage writes, then restarted. */
  writeLimit: fc.option(fc.nat(5), {freq: 2}),
});
const step = fc.oneof(
  {weight: 10, arbitrary: editStep},
  {weight: 3, arbitrary: syncStep},
  {weight: 6, arbitrary: faultySyncStep},
  purgeStep,
  buildStep('advanceClock', {durationMs: fc.constantFrom(1, HOUR_MS)}),
  buildStep('repeatEarlierPush', {requestIndex: fc.nat(3)}),
  buildStep('signOutAndIn', {deviceIndex, writeLimit: fc.nat(2)}),
);
const history = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, -YEAR_MS, YEAR_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(step, {maxLength: 50, size: 'max'}),
});

test('histories of three devices converge, lose no edit and restore no unedited record', async () => {
  const events = [];

  await fc.assert(
    fc.asyncProperty(history, async input => {
      const result = await runHistory(input);
      const {log, serverDataById} = result;
      events.push(...result.events);

      expect(result.unexpectedErrors).toEqual([]);
      expect(result.dirtyKeys).toEqual([]);
      for (const dataById of result.deviceDataById) {
        expect(Object.fromEntries(dataById)).toEqual(
          Object.fromEntries(serverDataById),
        );
      }
      expect(log.listMisorderedEdits()).toEqual([]);
      expect(log.listLostEdits(serverDataById)).toEqual([]);
      expect(log.listWronglyRestoredRecords(serverDataById)).toEqual([]);
    }),
    {seed: 20270512, numRuns: HISTORY_COUNT},
  );

  // Fails when a change to the generators stops producing one of the hard cases.
  const rareEvents = [
    'reset',
    'crash',
    'syncPush:dropResponse',
    'syncPush:repeat',
  ].filter(
    name => events.filter(event => event === name).length < HISTORY_COUNT / 20,
  );
  expect(rareEvents).toEqual([]);
}, 180_000);
