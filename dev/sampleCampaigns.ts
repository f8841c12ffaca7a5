import {
  createBlankCampaign,
  createBlankPayment,
  createBlankReviewTarget,
} from '../lib/Domain/blankRecords';
import type {
  Campaign,
  CampaignKind,
  Payment,
  ReviewPlatform,
  ReviewTarget,
} from '../lib/Domain/campaign';
import {shiftDate} from '../lib/Domain/dates';
import type {LocalDate} from '../lib/Domain/dates';
import {deriveStatus} from '../lib/Domain/status';

interface SampleOptions {
  campaignCount: number;
  today: LocalDate;
  userId: string;
}

const BRANDS =
  '황토가마 먼길벗 푸른돛 모닥모닥 아침곳간 노을결 바삭당 숨고르기 복담은 해오름 달빛뜰'.split(
    ' ',
  );
const PRODUCTS: [name: string, kind: CampaignKind][] = [
  ['장어구이', 'experience'],
  ['캐리어', 'productSponsor'],
  ['브런치 카페', 'experience'],
  ['렌터카', 'articlePublish'],
  ['샤브샤브', 'experience'],
  ['그래놀라', 'productSponsor'],
  ['필라테스', 'visitSponsor'],
];
const SITE_NAMES = ['레뷰', '디너의여왕', '강남맛집', '리뷰노트'];

// 5,000 campaigns span ten years.
const DAYS_PER_CAMPAIGN = 0.73;
const LATEST_DEADLINE_OFFSET_DAYS = 16;

function createSampleId(index: number, childIndex: number): string {
  const suffix = String(index).padStart(12, '0');
  return `5a3b1e00-000${childIndex}-4000-8000-${suffix}`;
}

function createTargets(
  campaign: Campaign,
  index: number,
  isPosted: boolean,
): ReviewTarget[] {
  const platforms: ReviewPlatform[] =
    index % 3 === 0 ? ['blog', 'instagram'] : ['blog'];
  return platforms.map((platform, platformIndex) => ({
    ...createBlankReviewTarget({
      id: createSampleId(index, 1 + platformIndex),
      campaignId: campaign.id,
      platform,
    }),
    postedUrl: isPosted ? `https://example.com/${platform}/${index}` : null,
    postedAt: isPosted ? campaign.createdAt : null,
    updatedAt: campaign.createdAt,
  }));
}

function createFee(
  campaign: Campaign,
  index: number,
  expectedAt: LocalDate,
  today: LocalDate,
): Payment {
  const settled = expectedAt < shiftDate(today, -3);
  return {
    ...createBlankPayment({
      id: createSampleId(index, 3),
      campaignId: campaign.id,
      type: campaign.kind === 'visitSponsor' ? 'sponsorFee' : 'articleFee',
      amountKrw: 20_000 + (index % 9) * 10_000,
    }),
    hasWithholding: index % 2 === 0,
    expectedAt,
    settled,
    settledAt: settled ? expectedAt : null,
    updatedAt: campaign.createdAt,
  };
}

function createCampaign(
  index: number,
  {today, userId}: SampleOptions,
): Campaign {
  const ageDays = Math.round(index * DAYS_PER_CAMPAIGN);
  const deadline = shiftDate(today, LATEST_DEADLINE_OFFSET_DAYS - ageDays);
  const visitDate = shiftDate(deadline, -7);
  const createdAt = Date.parse(shiftDate(deadline, -20));
  const brand = BRANDS[index % BRANDS.length];
  const [product, kind] = PRODUCTS[index % PRODUCTS.length];
  const hasVisit = kind === 'experience' || kind === 'visitSponsor';

  const campaign: Campaign = {
    ...createBlankCampaign({id: createSampleId(index, 0), userId, createdAt}),
    title: `${brand} ${product}`,
    brand,
    kind,
    manualStatus: visitDate < today ? 'drafting' : 'selected',
    visitAt: hasVisit ? `${visitDate}T${11 + (index % 9)}:30` : null,
    reviewDeadline: deadline,
    siteName: SITE_NAMES[index % SITE_NAMES.length],
    address: hasVisit ? `서울 마포구 예시로 ${index + 1}` : null,
    benefitValueKrw: 30_000 + (index % 8) * 5000,
    keywords: [brand, `${product.replace(' ', '')}추천`],
    sourceText: `[${brand}] ${product} 캠페인에 선정되셨습니다.\n리뷰 마감: ${deadline}\n사진 15장 이상, 글자 수 1,000자 이상으로 작성해 주시고 본문 첫머리에 협찬 문구를 꼭 넣어 주세요. 일정 변경은 하루 전까지 연락 부탁드립니다.`,
    updatedAt: createdAt,
  };
  const isPosted = deadline < shiftDate(today, -1);
  campaign.reviewTargets = createTargets(campaign, index, isPosted);
  if (kind !== 'experience') {
    const expectedAt = shiftDate(deadline, 10);
    campaign.payments = [createFee(campaign, index, expectedAt, today)];
  }
  return {...campaign, status: deriveStatus(campaign)};
}

/** A deterministic history, newest first: about 25 open campaigns, then finished ones. */
export function generateSampleCampaigns(options: SampleOptions): Campaign[] {
  return Array.from({length: options.campaignCount}, (_, index) =>
    createCampaign(index, options),
  );
}
