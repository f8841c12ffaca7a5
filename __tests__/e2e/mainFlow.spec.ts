import {expect, test} from './support';
import {
  enterText,
  getButton,
  getRow,
  getVisibleText,
  openTab,
  pressButton,
  saveReviewUrl,
} from './support/userActions';

const NOTICE = `노을결필름 체험단에 선정되셨습니다!
방문은 5월 14일 오후 2시이고, 방문 후 7일 이내 블로그와 인스타그램 후기 부탁드려요.
촬영권 45만원 상당, 원고료 5만원입니다.`;

test('a new user takes a pasted notice to settlement and finds it after an offline restart', async ({
  device,
  page,
}) => {
  await test.step('sign up', async () => {
    await pressButton(page, '회원가입');
    await enterText(page, '이메일 주소', 'new-user@example.com');
    await enterText(page, '비밀번호', 'long-enough-password');
    await pressButton(page, '가입하기');
    await enterText(page, '이름', '하루');
    await pressButton(page, '시작하기');
    await expect(
      getVisibleText(page, '첫 캠페인을 추가해 보세요'),
    ).toBeVisible();
  });

  await test.step('confirm the notice', async () => {
    await pressButton(page, 'AI로 추가');
    await enterText(page, '안내문', NOTICE);
    await pressButton(page, '분석하기');
    await pressButton(page, '등록');
    await expect(getRow(page, '노을결필름')).toContainText(
      '5월 14일 · 방문 · 오후 2:00',
    );
  });

  await test.step('find the deadline on the calendar', async () => {
    await openTab(page, '캘린더');
    await pressButton(page, /5월 21일 금요일/);
    await expect(getRow(page, '노을결필름')).toContainText(
      '블로그 · 인스타그램 마감',
    );
  });

  await test.step('post both reviews and settle the fee', async () => {
    await getRow(page, '노을결필름').click();
    await saveReviewUrl(page, '블로그', 'blog.naver.com/haru/1');
    await saveReviewUrl(page, '인스타그램', 'instagram.com/p/1');
    await pressButton(page, '입금받았어요');
    await expect(getButton(page, '입금받았어요')).toBeHidden();
  });

  await test.step('restart offline', async () => {
    await device.goOffline();
    await device.launchApp();
    await openTab(page, '캠페인');
    await expect(getRow(page, '노을결필름')).toContainText('정산 완료');
  });
});
