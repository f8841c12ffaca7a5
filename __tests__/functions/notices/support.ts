import {analyseNotice} from '../../../functions/src/notices/analyseNotice';
import {UNSTATED_DATE_PARTS} from '../../../functions/src/notices/noticeExtractor';
import {ruleExtractor} from '../../../functions/src/notices/rules/ruleExtractor';

/** A Monday. */
export const TODAY = '2027-05-03';

export async function readDrafts(text, today = TODAY) {
  const response = await analyseNotice(ruleExtractor, text, today);
  return response.drafts;
}

export async function readOnlyDraft(text, today = TODAY) {
  const drafts = await readDrafts(text, today);
  expect(drafts).toHaveLength(1);
  return drafts[0];
}

export function buildStatedDate(overrides) {
  return {...UNSTATED_DATE_PARTS, ...overrides};
}

export function buildStatedCampaign(overrides = {}) {
  return {
    title: '들녘화로',
    kind: 'experience',
    visitAt: null,
    visitWindowStart: null,
    visitWindowEnd: null,
    receivedAt: null,
    draftDeadline: null,
    publishAt: null,
    reviewDeadline: {date: null, offset: null},
    reviewTargets: [],
    fees: [],
    benefitValue: null,
    siteName: null,
    sourceUrl: null,
    address: null,
    contactPhone: null,
    keywords: [],
    ...overrides,
  };
}
