import type {StatedCampaign} from '../../noticeExtractor';
import {findNames} from '../fields/findNames';
import {hasIntroducedName} from '../fields/readTitle';
import {hasSchedule, joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {
  CAMPAIGN_TYPE_PATTERN,
  EXPERIENCE_PATTERN,
} from '../vocabulary/campaigns';
import {
  DEADLINE_FIELD_PATTERN,
  POST_NOUN_PATTERN,
  PUBLICATION_PATTERN,
} from '../vocabulary/dates';
import {scoreSignals, sumScores} from '../vocabulary/signals';
import {ASSIGNMENT_SIGNALS, OTHER_TOPIC_SIGNALS} from '../vocabulary/topics';
import {getMainStatement, schedulesPlatform} from './outcomes';
import {hasPostingDate} from './postingDates';

const MIN_CAMPAIGN_SCORE = 5;
const MAX_NOTE_SENTENCE_COUNT = 2;
const MIN_NAME_LENGTH = 3;

/** True for "블로그 5/19까지" and "마감: 5/19", and false for "과제 마감 5/19". */
function schedulesPost(sentence: ParsedSentence): boolean {
  const {heading, prose} = sentence;
  const label = /^\P{L}*$/u.test(prose) ? heading : prose;
  return (
    hasSchedule(sentence) &&
    (POST_NOUN_PATTERN.test(label) ||
      PUBLICATION_PATTERN.test(label) ||
      DEADLINE_FIELD_PATTERN.test(label))
  );
}

/** True for "들녘화로 체험단". */
function statesTitleAndKind({prose}: ParsedSentence, title: string): boolean {
  return (
    !prose.endsWith('?') &&
    CAMPAIGN_TYPE_PATTERN.test(prose) &&
    findNames(prose).some(
      ({value}) => value.length >= MIN_NAME_LENGTH && title.includes(value),
    )
  );
}

function scoreFields(
  campaign: StatedCampaign,
  sentences: ParsedSentence[],
): number {
  const {fees, reviewTargets, title, visitAt} = campaign;
  const isScheduled = hasPostingDate(campaign);
  return sumScores([
    isScheduled ? 1 : 0,
    isScheduled && sentences.some(schedulesPost) ? 2 : 0,
    isScheduled && sentences.some(schedulesPlatform) ? 1 : 0,
    reviewTargets.length > 0 ? 2 : 0,
    sentences.some(sentence => statesTitleAndKind(sentence, title)) ? 2 : 0,
    fees.some(({type}) => type !== 'other') ? 1 : 0,
    visitAt?.time && EXPERIENCE_PATTERN.test(joinProse(sentences)) ? 1 : 0,
    // A short note has no room for more evidence.
    (isScheduled || visitAt) && sentences.length <= MAX_NOTE_SENTENCE_COUNT
      ? 2
      : 0,
  ]);
}

function scoreText(sentences: ParsedSentence[]): number {
  const labelledProse = sentences
    .map(({heading, prose}) => `${heading}\n${prose}`)
    .join('\n');
  return sumScores([
    hasIntroducedName(sentences) ? 1 : 0,
    scoreSignals(labelledProse, ASSIGNMENT_SIGNALS),
    scoreSignals(getMainStatement(sentences), OTHER_TOPIC_SIGNALS),
  ]);
}

/** A private message also has dates, amounts and words such as "협찬", so no one of them decides. */
export function hasCampaign(
  candidates: StatedCampaign[],
  sentences: ParsedSentence[],
): boolean {
  if (candidates.length === 0) {
    return false;
  }
  const textScore = scoreText(sentences);
  return candidates.some(
    candidate =>
      textScore + scoreFields(candidate, sentences) >= MIN_CAMPAIGN_SCORE,
  );
}
