import type {Translator} from '../../locales';
import type {AgendaSource} from '../Domain/agenda';
import {createBlankCampaign} from '../Domain/blankRecords';
import {joinDateTime} from '../Domain/dates';
import type {LocalDate} from '../Domain/dates';

/** A visit and a deadline for the message preview on a day with nothing due. Never stored. */
export function buildExampleSource(
  today: LocalDate,
  t: Translator,
): AgendaSource {
  const campaign = createBlankCampaign({id: '', userId: '', createdAt: 0});
  return {
    campaigns: [
      {
        ...campaign,
        title: t('settings.digest.exampleVisit'),
        status: 'scheduled',
        visitAt: joinDateTime(today, '14:00'),
      },
      {
        ...campaign,
        title: t('settings.digest.exampleReview'),
        reviewDeadline: today,
      },
    ],
    weddingItems: [],
    weddingEnabled: false,
  };
}
