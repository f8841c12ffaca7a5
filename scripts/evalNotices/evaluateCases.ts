import {readFileSync} from 'node:fs';
import {type} from 'arktype';
import {analyseNotice} from '../../functions/src/notices/analyseNotice';
import type {NoticeExtractor} from '../../functions/src/notices/noticeExtractor';
import {noticeCaseSchema, scoreCase, summarizeDraft} from './scoreCase';
import type {CaseScore, DraftSummary, NoticeCase} from './scoreCase';

export interface CaseResult {
  id: string;
  drafts: DraftSummary[];
  score: CaseScore;
}

const parseCase = type('string.json.parse').to(noticeCaseSchema);

export function readCases(path: string): NoticeCase[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') {
      return [];
    }
    const noticeCase = parseCase(line.trim());
    if (noticeCase instanceof type.errors) {
      throw new Error(`${path}:${index + 1}: ${noticeCase.summary}`);
    }
    return noticeCase;
  });
}

export async function evaluateCase(
  extractor: NoticeExtractor,
  {id, text, today, expected}: NoticeCase,
): Promise<CaseResult> {
  const response = await analyseNotice(extractor, text, today);
  const drafts =
    'drafts' in response ? response.drafts.map(summarizeDraft) : [];
  return {id, drafts, score: scoreCase(drafts, expected)};
}
