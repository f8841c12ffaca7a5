import type {Dependencies} from '../../../types/dependencies';
import type {
  AiDraft,
  Notice,
  NoticePhase,
} from '../../Domain/Notice/importState';
import {getServerErrorReason} from '../../Domain/serverError';

interface Analysis {
  phase: NoticePhase;
  drafts: AiDraft[];
}

/** Never rejects: a failure is reported as the notice's next phase. */
export async function analyseNotice(
  notice: Notice,
  timezone: string,
  dependencies: Pick<Dependencies, 'api' | 'clock' | 'generateId' | 'logger'>,
): Promise<Analysis> {
  const {api, clock, generateId, logger} = dependencies;
  try {
    const response = await api.analyseText({text: notice.text, timezone});
    if ('error' in response) {
      return {phase: 'unreadable', drafts: []};
    }
    if (response.drafts.length === 0) {
      return {phase: 'noCampaign', drafts: []};
    }
    return {
      phase: response.isTruncated ? 'truncated' : 'analysed',
      drafts: response.drafts.map(draft => ({
        id: generateId(),
        sourceText: notice.text,
        origin: notice.origin,
        proposedJson: {
          ...draft,
          sourceUrl: notice.sourceUrl ?? draft.sourceUrl,
        },
        createdAt: clock.getNow(),
      })),
    };
  } catch (error) {
    logger.logError('analyseText failed', error);
    const isOverQuota = getServerErrorReason(error) === 'quotaExceeded';
    return {phase: isOverQuota ? 'quotaExceeded' : 'unavailable', drafts: []};
  }
}
