import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useTheme} from '../../lib/Hooks/useTheme';
import type {ColorName} from '../../styles/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** An integer from 0 to 100. */
  percent: number;
  color: ColorName;
}

export function ProgressBar({
  label,
  percent,
  color,
}: ProgressBarProps): ReactElement {
  const {colors, tones} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Bar
        useNativeDriver
        progress={percent / 100}
        width={null}
        height={8}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={tones.neutral.background}
      />
    </View>
  );
}
