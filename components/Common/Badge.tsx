import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {CHIP_RADIUS} from '../../styles/theme';
import type {Tone} from '../../styles/theme';
import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({label, tone}: BadgeProps): ReactElement {
  const {background, foreground} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: background}]}>
      <AppText
        variant="badge"
        maxFontSizeMultiplier={1.4}
        style={{color: foreground}}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: CHIP_RADIUS,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});
