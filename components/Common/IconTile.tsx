import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import type {Tone} from '../../styles/theme';
import {Icon} from './Icon';
import type {IconDefinition} from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  tone: Tone;
  size?: number;
}

export function IconTile({icon, tone, size = 40}: IconTileProps): ReactElement {
  const {background, foreground} = useTheme().tones[tone];
  const shape = {width: size, height: size, borderRadius: size / 4};
  return (
    <View style={[styles.tile, shape, {backgroundColor: background}]}>
      <Icon icon={icon} color={foreground} size={size * 0.42} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
