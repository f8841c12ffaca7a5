import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import type {ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {EmptyState} from '../Common/EmptyState';

export function FirstCampaignPrompt(): ReactElement {
  const {t} = useLocalizer();
  return (
    <EmptyState
      icon={faCalendarCheck}
      title={t('home.empty.title')}
      message={t('home.empty.message')}
    />
  );
}
