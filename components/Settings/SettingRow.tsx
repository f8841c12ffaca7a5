import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactElement} from 'react';
import {useTheme} from '../../lib/Hooks/useTheme';
import {Icon} from '../Common/Icon';
import type {IconDefinition} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';

interface SettingRowProps {
  icon: IconDefinition;
  title: string;
  value?: string;
  /** A control that replaces the chevron. */
  action?: ReactElement;
  onPress(): void;
}

/** A row that opens a sheet or a screen, with the current value under its title. */
export function SettingRow({
  value,
  ...rowProps
}: SettingRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      tone="primary"
      subtitle={value}
      trailing={
        !rowProps.action && (
          <Icon icon={faChevronRight} color={colors.placeholder} size={12} />
        )
      }
    />
  );
}
