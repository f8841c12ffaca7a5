import {parseAppLink} from '../../lib/Domain/appLinks';
import {buildProfile, TODAY} from '../support/builders';
import {buildDueRecord, getSeoulInstant, SUBSCRIPTION} from './digestFixture';
import {PHONE} from './phoneFixture';
import {createSignedInClient} from './support/emulators';

test('acceptance check 8: two items due today make one two-line message that links to Home', async () => {
  const {callFunction, userId} = await createSignedInClient();
  await callFunction('requestPhoneCode', {phone: PHONE});
  const outbox = await callFunction('devListOutbox');
  const [code] = outbox.messages[0].text.match(/\d{6}/);
  await callFunction('verifyPhoneCode', {phone: PHONE, code});
  await callFunction('syncPush', {
    records: [
      {type: 'profile', data: buildProfile({id: userId, ...SUBSCRIPTION})},
      buildDueRecord({userId, title: 'Cafe'}),
      buildDueRecord({userId, title: 'Serum'}),
    ],
  });
  await callFunction('devSetClock', {
    offsetMs: getSeoulInstant('08:00') - Date.now(),
  });

  await callFunction('devRunDigest');
  await callFunction('devRunDigest');

  const {messages} = await callFunction('devListOutbox');
  expect(messages).toMatchObject([
    {kind: 'digest', phone: PHONE},
    {kind: 'phoneCode'},
  ]);
  expect(messages[0].text).toContain(
    '\n\n[Today] Cafe · Review due\n[Today] Serum · Review due\n\n',
  );
  expect(parseAppLink(messages[0].url)).toEqual({target: 'home'});
  const {account} = await callFunction('syncPull', {since: null});
  expect(account.lastDigest).toEqual({date: TODAY, sentState: 'sent'});
});
