import {getTranslator} from '../../../locales';
import type {WidgetDay, WidgetSnapshot} from '../../../types/widget';
import {buildAgenda, isOverdue} from '../../Domain/agenda';
import type {AgendaSource} from '../../Domain/agenda';
import type {AgendaItem} from '../../Domain/agendaItems';
import {getAgendaItemUrl, HOME_URL} from '../../Domain/appLinks';
import {getZonedDate, shiftDate, toTimestamp} from '../../Domain/dates';
import type {LocalDate, Timestamp} from '../../Domain/dates';
import type {Language, Profile} from '../../Domain/profile';
import {describeAgendaItem} from '../../Helpers/labels';
import {createLocalizer} from '../../Helpers/localizer';

const DAY_COUNT = 30;
const MAX_ITEM_COUNT = 4;

function buildWidgetDay(
  openItems: AgendaItem[],
  date: LocalDate,
  {language, timezone}: Profile,
): WidgetDay {
  const localizer = createLocalizer(language, date);
  const {t} = localizer;
  const dueItems = openItems.filter(item => item.date === date);
  const overdueCount = openItems.filter(item => isOverdue(item, date)).length;
  const remainderCount = dueItems.length - MAX_ITEM_COUNT;
  return {
    date,
    startsAt: toTimestamp(date, '00:00', timezone),
    endsAt: toTimestamp(shiftDate(date, 1), '00:00', timezone),
    heading: localizer.formatDate(date, 'heading'),
    items: dueItems.slice(0, MAX_ITEM_COUNT).map(item => ({
      title: item.title,
      subtitle: describeAgendaItem(item, localizer),
      type: item.type,
      url: getAgendaItemUrl(item),
    })),
    overdueLabel:
      overdueCount > 0 ? t('agenda.overdueCount', {overdueCount}) : null,
    remainderLabel:
      remainderCount > 0 ? t('widget.remainder', {remainderCount}) : null,
    emptyMessage: dueItems.length === 0 ? t('agenda.nothingDue') : null,
  };
}

export function buildWidgetSnapshot(
  source: AgendaSource,
  profile: Profile,
  now: Timestamp,
): WidgetSnapshot {
  const today = getZonedDate(now, profile.timezone);
  const {items, overdueItems} = buildAgenda(source, {
    start: today,
    end: shiftDate(today, DAY_COUNT - 1),
  });
  const openItems = [...overdueItems, ...items.filter(item => !item.isDone)];
  return {
    days: Array.from({length: DAY_COUNT}, (_, index) =>
      buildWidgetDay(openItems, shiftDate(today, index), profile),
    ),
    fallbackMessage: getTranslator(profile.language)('widget.outdated'),
    url: HOME_URL,
  };
}

export function buildSignedOutSnapshot(language: Language): WidgetSnapshot {
  return {
    days: [],
    fallbackMessage: getTranslator(language)('widget.signedOut'),
    url: HOME_URL,
  };
}
