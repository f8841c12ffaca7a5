import {v4 as generateUuid} from 'uuid';
import {
  createBlankProfile,
  createBlankWeddingItem,
} from '../lib/Domain/blankRecords';
import {getZonedDate, shiftDate} from '../lib/Domain/dates';
import type {Timestamp} from '../lib/Domain/dates';
import {getServerErrorReason} from '../lib/Domain/serverError';
import type {WeddingCategory} from '../lib/Domain/weddingItem';
import {generateSampleCampaigns} from './sampleCampaigns';
import {seedAccount} from './seedAccount';
import type {AccountData} from './seedAccount';
import {EMPTY_LOGIN, SAMPLE_LOGIN} from './testLogins';
import type {Login} from './testLogins';

const TIMEZONE = 'Asia/Seoul';
// Enough history for the oldest fees to be settled.
const CAMPAIGN_COUNT = 240;
const WEDDING_OFFSET_DAYS = 180;

const WEDDING_ITEMS: [
  category: WeddingCategory,
  title: string,
  dueOffsetDays: number,
  budgetKrw: number | null,
][] = [
  ['venue', '예식장 투어', -30, null],
  ['venue', '예식장 계약금 입금', -14, 2_000_000],
  ['venue', '식사 시식 예약', 21, null],
  ['studio', '스튜디오 상담', 3, 1_200_000],
  ['dress', '드레스 투어', 10, 1_500_000],
  ['makeup', '메이크업 숍 예약', -5, 700_000],
  ['gifts', '웨딩 밴드 맞추기', 35, 2_500_000],
  ['household', '냉장고 견적 받기', 60, 3_000_000],
];

function createSampleData(now: Timestamp): AccountData {
  const userId = 'sample';
  const today = getZonedDate(now, TIMEZONE);
  return {
    profile: {
      ...createBlankProfile({
        id: userId,
        createdAt: now,
        language: 'ko',
        timezone: TIMEZONE,
      }),
      displayName: '하늘',
      weddingEnabled: true,
      weddingDate: shiftDate(today, WEDDING_OFFSET_DAYS),
      updatedAt: now,
    },
    campaigns: generateSampleCampaigns({
      campaignCount: CAMPAIGN_COUNT,
      today,
      userId,
    }),
    weddingItems: WEDDING_ITEMS.map(
      ([category, title, dueOffsetDays, budgetKrw]) => ({
        ...createBlankWeddingItem({id: generateUuid(), userId, createdAt: now}),
        category,
        title,
        done: dueOffsetDays < 0,
        dueAt: shiftDate(today, dueOffsetDays),
        budgetKrw,
        actualCostKrw: dueOffsetDays < 0 ? budgetKrw : null,
        updatedAt: now,
      }),
    ),
  };
}

async function seedMissingAccount(
  login: Login,
  data: AccountData,
): Promise<void> {
  try {
    await seedAccount(login, data);
  } catch (error) {
    if (getServerErrorReason(error) !== 'emailInUse') {
      throw error;
    }
  }
}

export async function seedTestLogins(): Promise<void> {
  await seedMissingAccount(EMPTY_LOGIN, {});
  await seedMissingAccount(SAMPLE_LOGIN, createSampleData(Date.now()));
}
