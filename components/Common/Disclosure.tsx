import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import type {ReactElement, ReactNode} from 'react';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface DisclosureProps {
  title: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
  children: ReactNode;
}

export function Disclosure({
  title,
  isExpanded,
  onChange,
  children,
}: DisclosureProps): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
        style={layout.row}>
        <AppText variant="subheading">{title}</AppText>
        <Icon
          icon={isExpanded ? faChevronUp : faChevronDown}
          color={colors.secondaryText}
          size={12}
        />
      </Touchable>
      {isExpanded && children}
    </>
  );
}
