import {buildCampaign, buildProfile, TODAY} from '../support/builders';
import {createAccount, expect, readOutbox, runDigest, test} from './support';
import {openTab} from './support/userActions';

test('acceptance 8: the digest sends one message with two lines, whose link opens Home', async ({
  device,
  page,
}) => {
  const account = await createAccount({
    phone: '+821012345678',
    profile: buildProfile({language: 'ko', alimtalkOptIn: true}),
    campaigns: [
      buildCampaign({reviewDeadline: TODAY}),
      buildCampaign({visitAt: TODAY}),
    ],
  });
  await device.signIn(account);
  await openTab(page, '캘린더');

  await device.setClock(`${TODAY}T08:00:00+09:00`);
  await runDigest();
  const messages = await readOutbox('digest');
  await device.openLink(messages[0].url);

  expect(messages).toHaveLength(1);
  expect(messages[0].text.match(/황토가마 장어/g)).toHaveLength(2);
  await expect(
    page.getByRole('heading', {name: '5월 12일 수요일'}),
  ).toBeVisible();
});
