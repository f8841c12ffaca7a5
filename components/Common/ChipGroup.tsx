import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import type {ColorName} from '../../styles/theme';
import {Chip} from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
  dotColor?: ColorName;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.chipRow}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          dotColor={option.dotColor}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
