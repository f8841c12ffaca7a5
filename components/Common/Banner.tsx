import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {CHIP_RADIUS} from '../../styles/theme';
import type {Tone} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface BannerProps {
  message: string;
  tone: Tone;
  /** The controls for the next step. */
  children?: ReactNode;
}

export function Banner({message, tone, children}: BannerProps): ReactElement {
  const {background, foreground} = useTheme().tones[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <View style={[styles.banner, {backgroundColor: background}]}>
      <View accessible role="alert" aria-live="polite" style={layout.row}>
        <Icon
          icon={isProblem ? faTriangleExclamation : faCircleInfo}
          color={foreground}
          size={14}
        />
        <AppText variant="caption" style={[layout.fill, {color: foreground}]}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: CHIP_RADIUS,
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
