import ExcelJS from 'exceljs';
import {buildProfile} from '../support/builders';
import {createAccount, expect, test} from './support';
import {
  enterText,
  getButton,
  getRow,
  getVisibleText,
  openTab,
  pickValue,
  pressButton,
  saveReviewUrl,
  waitUntilSynced,
} from './support/userActions';

const BRANDS = ['달빛', '노을', '푸른', '새벽', '바람'];
const BUSINESSES = ['식당', '크림', '렌터카', '스냅', '제과'];

/** 25 campaigns, due on 4–28 May. Those with index 3 and 4 in each five are typed by hand. */
const CAMPAIGNS = BRANDS.flatMap(brand =>
  BUSINESSES.map(business => brand + business),
).map((title, index) => {
  const day = index + 4;
  const notice = [
    `${title} 체험단에 선정되셨습니다. 방문은 5월 ${day - 3}일 오후 6시, 방문 후 3일 이내 블로그 리뷰 부탁드려요.`,
    `[${title}] 제품 협찬 안내\n- 블로그 리뷰 마감: 5/${day}\n- 원고료 5만원\n- 입금 예정일: 5/31`,
    `${title} 기자단 선정 안내입니다. 블로그에 5월 ${day}일 발행해 주세요. 원고료 3만원은 5월 31일 입금됩니다.`,
  ][index % 5];
  const deadline = `2027-05-${String(day).padStart(2, '0')}`;
  return {title, notice, deadline, hasFee: Boolean(notice?.includes('원고료'))};
});

async function finishCampaign(device, {title, deadline, hasFee}) {
  const {page} = device;
  await device.setClock(`${deadline}T21:00:00+09:00`);
  await getRow(page, title).click();
  await saveReviewUrl(page, '블로그', `blog.naver.com/haru/${deadline}`);
  if (hasFee) {
    await pressButton(page, '입금받았어요');
  }
  await pressButton(page, '뒤로');
}

test.use({startTime: '2027-05-01T10:00:00+09:00'});

test('a month of 25 campaigns on two devices, partly offline, ends with matching records', async ({
  openDevice,
}) => {
  test.slow();
  const account = await createAccount({
    profile: buildProfile({language: 'ko', weddingEnabled: true}),
  });
  const phone = await openDevice();
  const tablet = await openDevice();
  for (const device of [phone, tablet]) {
    await device.signIn(account);
    await getButton(device.page, '설정').waitFor();
  }

  await test.step('share 15 notices to the phone', async () => {
    for (const {notice} of CAMPAIGNS.filter(campaign => campaign.notice)) {
      await phone.shareText(notice);
      await pressButton(phone.page, '등록');
      await getButton(phone.page, '설정').waitFor();
    }
    await waitUntilSynced(phone.page);
  });

  await test.step('type 10 campaigns and a wedding item on the offline tablet', async () => {
    const {page} = tablet;
    await tablet.goOffline();
    for (const {title, deadline} of CAMPAIGNS.filter(
      campaign => !campaign.notice,
    )) {
      await pressButton(page, '직접 추가');
      await enterText(page, '제목', title);
      await pickValue(page, '리뷰 마감', deadline);
      await pressButton(page, '저장');
    }
    await openTab(page, '웨딩');
    await pressButton(page, '항목 추가');
    await enterText(page, '할 일', '드레스 투어');
    await pickValue(page, '기한', '2027-05-30');
    await pressButton(page, '저장');
    await openTab(page, '홈');
    await tablet.goOnline();
    await waitUntilSynced(page);
    await phone.emitForeground();
  });

  await test.step('finish each campaign on its deadline, alternating devices', async () => {
    await tablet.goOffline();
    for (const [index, campaign] of CAMPAIGNS.entries()) {
      await finishCampaign(index % 2 === 0 ? phone : tablet, campaign);
    }
    await waitUntilSynced(phone.page);
    await tablet.goOnline();
    await waitUntilSynced(tablet.page);
  });

  for (const device of [phone, tablet]) {
    const {page} = device;
    await device.setClock('2027-05-31T09:00:00+09:00');
    await expect(
      getVisibleText(page, '오늘 0건 · 기한 지남 1건'),
    ).toBeVisible();
    await expect(getRow(page, '드레스 투어')).toContainText('D+1');
    await openTab(page, '수익');
    await expect(page.getByText('정산 완료400,000원')).toBeVisible();
  }

  const download = phone.page.waitForEvent('download');
  await pressButton(phone.page, '내보내기');
  await pressButton(phone.page, '엑셀 파일 만들기');
  const workbook = await new ExcelJS.Workbook().xlsx.readFile(
    await (await download).path(),
  );
  expect(workbook.getWorksheet('캠페인').rowCount).toBe(1 + CAMPAIGNS.length);
});
