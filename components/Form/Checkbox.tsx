import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import type {ColorName} from '../../styles/theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  color?: ColorName;
  /** Leaves `label` to screen readers, for a row that shows its own text. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  color = 'primary',
  isLabelHidden = false,
}: CheckboxProps): ReactElement {
  const {colors} = useTheme();
  const boxColors = isChecked
    ? {backgroundColor: colors[color], borderColor: colors[color]}
    : {borderColor: colors.placeholder};
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <View style={[styles.box, boxColors]}>
        {isChecked && (
          <Icon icon={faCheck} color={colors.onPrimary} size={12} />
        )}
      </View>
      {!isLabelHidden && <AppText style={layout.fill}>{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 4,
  },
  box: {
    alignItems: 'center',
    borderRadius: 7,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
});
