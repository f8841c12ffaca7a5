import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface PeriodSwitcherProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onShift(periodCount: -1 | 1): void;
}

export function PeriodSwitcher({
  title,
  previousLabel,
  nextLabel,
  onShift,
}: PeriodSwitcherProps): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <IconButton
        icon={faChevronLeft}
        label={previousLabel}
        color="text"
        size={14}
        onPress={() => onShift(-1)}
      />
      <AppText
        role="heading"
        variant="heading"
        style={[layout.fill, layout.centeredText]}>
        {title}
      </AppText>
      <IconButton
        icon={faChevronRight}
        label={nextLabel}
        color="text"
        size={14}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -12},
});
