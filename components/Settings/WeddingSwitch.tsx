import {faRing} from '@fortawesome/free-solid-svg-icons/faRing';
import type {ComponentProps, ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {SwitchRow} from '../Form/SwitchRow';

type WeddingSwitchProps = Pick<
  ComponentProps<typeof SwitchRow>,
  'description' | 'isOn' | 'onChange'
>;

export function WeddingSwitch(props: WeddingSwitchProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <SwitchRow
      icon={faRing}
      tone="wedding"
      label={t('settings.wedding.label')}
      {...props}
    />
  );
}
