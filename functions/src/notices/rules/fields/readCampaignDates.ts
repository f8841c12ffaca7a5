import {isAboutPost} from '../deadlines/deadlineSubject';
import type {ParsedSentence} from '../mentions/findMentions';
import {
  assignDateRoles,
  isBareDate,
  isLabelledPostingDate,
} from './assignDateRoles';
import type {AssignedDate} from './assignDateRoles';
import {isStatedAsDeadline} from './getLabelledRole';

interface CampaignContext {
  title: string;
  isArticle: boolean;
  isInDeadlineList: boolean;
}

/** A supplied article has no visit, so its last unexplained date is the day of publication. */
function reassignArticleDates(assignedDates: AssignedDate[]): AssignedDate[] {
  const dates = assignedDates.map((date): AssignedDate =>
    date.role === 'deadline' && !isStatedAsDeadline(date)
      ? {...date, role: 'publish'}
      : date,
  );
  const hasPostingDate = dates.some(
    ({role}) => role === 'publish' || role === 'deadline',
  );
  const unexplainedDates = dates.filter(
    date => date.role === 'visit' && !date.isLabelled,
  );
  const publishDate = hasPostingDate ? null : unexplainedDates.at(-1);
  return dates.map(date =>
    date.role === 'visit' && !date.isLabelled
      ? {...date, role: date === publishDate ? 'publish' : 'unrelated'}
      : date,
  );
}

/** Under a heading such as "마감 순", a date with no label and no time is the deadline. */
function reassignListedDeadline(dates: AssignedDate[]): AssignedDate[] {
  const bareDate = dates.some(isLabelledPostingDate)
    ? null
    : dates.find(isBareDate);
  return dates.map(date =>
    date === bareDate ? {...date, role: 'deadline', isLabelled: true} : date,
  );
}

/** Returns the dates of one campaign, with the roles that its context implies. */
export function readCampaignDates(
  sentences: ParsedSentence[],
  {title, isArticle, isInDeadlineList}: CampaignContext,
): AssignedDate[] {
  const dates = assignDateRoles(sentences).filter(
    date => date.role !== 'deadline' || isAboutPost(date, title),
  );
  if (isArticle) {
    return reassignArticleDates(dates);
  }
  return isInDeadlineList ? reassignListedDeadline(dates) : dates;
}
