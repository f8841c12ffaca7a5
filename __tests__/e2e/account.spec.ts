import {buildCampaign, TODAY} from '../support/builders';
import {createAccount, expect, test, waitForPhoneCode} from './support';
import {
  enterText,
  getButton,
  getRow,
  getVisibleText,
  openTab,
  pressButton,
} from './support/userActions';

const campaign = buildCampaign({reviewDeadline: TODAY});

async function signInWithEmail(page, {email, password}) {
  await enterText(page, '이메일 주소', email);
  await enterText(page, '비밀번호', password);
  await pressButton(page, '로그인');
}

test('a code sent to a new number signs in', async ({page}) => {
  await openTab(page, '휴대폰');
  await enterText(page, '휴대폰 번호', '010-1234-5678');
  await pressButton(page, '인증번호 받기');
  await enterText(page, '인증번호', await waitForPhoneCode('+821012345678'));

  await expect(getButton(page, '시작하기')).toBeVisible();
});

test("the next user on a device sees none of the previous user's campaigns", async ({
  page,
}) => {
  await signInWithEmail(page, await createAccount({campaigns: [campaign]}));
  await expect(getRow(page, campaign.title)).toBeVisible();

  await pressButton(page, '설정');
  await pressButton(page, '로그아웃');
  await pressButton(page.getByRole('dialog'), '로그아웃');
  await signInWithEmail(page, await createAccount());

  await expect(getVisibleText(page, '첫 캠페인을 추가해 보세요')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({page}) => {
  const account = await createAccount({campaigns: [campaign]});
  await signInWithEmail(page, account);

  await pressButton(page, '설정');
  await pressButton(page, '계정 삭제');
  await pressButton(page, '영구 삭제');
  await signInWithEmail(page, account);

  await expect(
    getVisibleText(page, '이메일이나 비밀번호가 맞지 않아요.'),
  ).toBeVisible();
});
