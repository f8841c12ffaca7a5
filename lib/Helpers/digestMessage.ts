import {buildAgenda} from '../Domain/agenda';
import type {AgendaSource} from '../Domain/agenda';
import type {AgendaItem} from '../Domain/agendaItems';
import {countDaysBetween} from '../Domain/dates';
import type {LocalDate} from '../Domain/dates';
import type {Profile} from '../Domain/profile';
import {describeAgendaItem} from './labels';
import {createLocalizer} from './localizer';
import type {Localizer} from './localizer';

const MAX_DIGEST_LINE_COUNT = 10;
/** AlimTalk's limit. Lengths here count UTF-16 code units, which never undercount. */
const MAX_DIGEST_LENGTH = 1000;
const MAX_DESCRIPTION_LENGTH = 40;

export interface DigestMessage {
  /** One line per listed item, without "and N more". */
  lines: string[];
  /** The complete message. */
  text: string;
}

function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const trailingHighSurrogate = /[\uD800-\uDBFF]$/;
  return `${text.slice(0, maxLength - 1).replace(trailingHighSurrogate, '')}…`;
}

function formatItemLine(
  item: AgendaItem,
  today: LocalDate,
  localizer: Localizer,
  maxLength: number,
): string {
  const dayCount = countDaysBetween(item.date, today);
  const dueLabel =
    dayCount === 0
      ? localizer.t('digest.item.today')
      : localizer.t('digest.item.overdue', {dayCount});
  const description = toSingleLine(describeAgendaItem(item, localizer));

  const prefix = `[${dueLabel}] `;
  const suffix = ` · ${truncateText(description, MAX_DESCRIPTION_LENGTH)}`;
  const maxTitleLength = maxLength - prefix.length - suffix.length;
  return (
    prefix + truncateText(toSingleLine(item.title), maxTitleLength) + suffix
  );
}

/** Lists today's unfinished items, then overdue ones. Returns `null` when there are none. */
export function buildDigestMessage(
  source: AgendaSource,
  profile: Pick<Profile, 'displayName' | 'language'>,
  today: LocalDate,
): DigestMessage | null {
  const agenda = buildAgenda(source, {start: today, end: today});
  const dueItems = [
    ...agenda.items.filter(item => !item.isDone),
    ...agenda.overdueItems,
  ];
  if (dueItems.length === 0) {
    return null;
  }

  const localizer = createLocalizer(profile.language, today);
  const {t, formatDate} = localizer;
  const listedItems = dueItems.slice(0, MAX_DIGEST_LINE_COUNT);
  const omittedCount = dueItems.length - listedItems.length;
  const headerLines = [
    t('digest.heading', {date: formatDate(today, 'heading')}),
    t('digest.greeting', {name: toSingleLine(profile.displayName)}),
    '',
  ];
  const footerLines = ['', t('digest.footer')];
  if (omittedCount > 0) {
    footerLines.unshift(t('digest.item.remainder', {itemCount: omittedCount}));
  }

  const availableLength =
    MAX_DIGEST_LENGTH - [...headerLines, ...footerLines].join('\n').length;
  const maxLineLength =
    Math.floor(availableLength / listedItems.length) - '\n'.length;
  const lines = listedItems.map(item =>
    formatItemLine(item, today, localizer, maxLineLength),
  );
  return {lines, text: [...headerLines, ...lines, ...footerLines].join('\n')};
}
