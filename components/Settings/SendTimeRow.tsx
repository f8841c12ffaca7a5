import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {useState} from 'react';
import type {ReactElement} from 'react';
import type {LocalTime} from '../../lib/Domain/dates';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {PickerDialog} from '../Modals/PickerDialog';
import {SettingRow} from './SettingRow';

interface SendTimeRowProps {
  time: LocalTime;
  onChange(time: LocalTime): void;
}

export function SendTimeRow({time, onChange}: SendTimeRowProps): ReactElement {
  const {t, formatTime} = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={faClock}
        title={t('settings.digest.time')}
        value={formatTime(time)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          mode="time"
          title={t('settings.digest.time')}
          initialValue={time}
          onConfirm={newTime => {
            setIsOpen(false);
            onChange(newTime);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
