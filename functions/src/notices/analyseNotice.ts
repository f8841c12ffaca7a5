import {warn} from 'firebase-functions/logger';
import type {LocalDate} from '../../../lib/Domain/dates';
import {MAX_DRAFT_COUNT} from '../../../lib/Domain/limits';
import type {AnalyseTextResponse} from '../../../lib/Domain/Notice/noticeDraft';
import {normalizeNotice} from './normalizeNotice';
import {ExtractionError} from './noticeExtractor';
import type {NoticeExtractor, StatedCampaign} from './noticeExtractor';
import {resolveDraft} from './resolve/resolveDraft';

const MAX_ATTEMPT_COUNT = 2;

/** The message of any other error may quote the notice, so only its name is used. */
function describeFailure(error: unknown): string {
  if (error instanceof ExtractionError) {
    return error.message;
  }
  return error instanceof Error ? error.name : typeof error;
}

async function extractWithRetry(
  extractor: NoticeExtractor,
  text: string,
): Promise<StatedCampaign[] | null> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await extractor.extractCampaigns(text);
    } catch (error) {
      warn('Notice extraction failed', {
        attempt,
        cause: describeFailure(error),
      });
    }
  }
  return null;
}

/** The whole analysis, without authentication and quota. */
export async function analyseNotice(
  extractor: NoticeExtractor,
  sourceText: string,
  today: LocalDate,
): Promise<AnalyseTextResponse> {
  const text = normalizeNotice(sourceText);
  const campaigns = text === '' ? [] : await extractWithRetry(extractor, text);
  if (campaigns === null) {
    return {error: 'unreadable'};
  }
  const drafts = campaigns
    .slice(0, MAX_DRAFT_COUNT)
    .map(campaign => resolveDraft(campaign, text, today));
  return campaigns.length > MAX_DRAFT_COUNT
    ? {drafts, isTruncated: true}
    : {drafts};
}
