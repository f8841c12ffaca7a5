import {DAY_MS} from '../../../../lib/Domain/dates';
import type {
  WidgetDay,
  WidgetItem,
  WidgetSnapshot,
} from '../../../../types/widget';

export const MAY_12_START = Date.parse('2027-05-12T00:00:00+09:00');
export const MAY_13_START = MAY_12_START + DAY_MS;

export function buildWidgetItem(id: string): WidgetItem {
  return {
    title: `Campaign ${id}`,
    subtitle: 'Blog due',
    type: 'campaign',
    url: `magamkok://campaign/${id}`,
  };
}

function buildWidgetDay(date: string, fields: Partial<WidgetDay>): WidgetDay {
  const startsAt = Date.parse(`${date}T00:00:00+09:00`);
  return {
    date,
    startsAt,
    endsAt: startsAt + DAY_MS,
    heading: date,
    items: [],
    overdueLabel: null,
    remainderLabel: null,
    emptyMessage: null,
    ...fields,
  };
}

/** Covers 12 May, with one item unless `firstDayFields` says otherwise, and an empty 13 May. */
export function buildSnapshot(
  firstDayFields: Partial<WidgetDay> = {},
): WidgetSnapshot {
  return {
    days: [
      buildWidgetDay('2027-05-12', {
        heading: '12 May',
        items: [buildWidgetItem('a')],
        ...firstDayFields,
      }),
      buildWidgetDay('2027-05-13', {
        heading: '13 May',
        emptyMessage: 'Nothing due today.',
      }),
    ],
    fallbackMessage: 'Open the app.',
    url: 'magamkok://home',
  };
}
