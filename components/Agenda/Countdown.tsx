import type {ReactElement} from 'react';
import type {LocalDate} from '../../lib/Domain/dates';
import {formatCountdown} from '../../lib/Helpers/labels';
import {useToday} from '../../lib/Hooks/useAppServices';
import {AppText} from '../Common/AppText';

interface CountdownProps {
  date: LocalDate;
}

export function Countdown({date}: CountdownProps): ReactElement {
  const today = useToday();
  return (
    <AppText
      variant="label"
      color={date < today ? 'danger' : 'text'}
      maxFontSizeMultiplier={1.4}>
      {formatCountdown(date, today)}
    </AppText>
  );
}
