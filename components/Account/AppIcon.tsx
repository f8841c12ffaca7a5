import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {THEMES} from '../../styles/theme';

interface AppIconProps {
  size: number;
}

/** The path in assets/icon.svg; a test compares the two. */
export const ICON_PATH =
  'M33,45 V43 a7,7 0 0 1 7,-7 h1.5 v-2.5 a2.5,2.5 0 0 1 5,0 V36 h15 v-2.5 a2.5,2.5 0 0 1 5,0 V36 H68 a7,7 0 0 1 7,7 v2 z M33,47.5 h42 V69 a7,7 0 0 1 -7,7 H40 a7,7 0 0 1 -7,-7 z M43.23,62.77 a2.5,2.5 0 0 1 3.54,-3.54 L51.5,63.96 L61.23,54.23 a2.5,2.5 0 0 1 3.54,3.54 L53.27,69.27 a2.5,2.5 0 0 1 -3.54,0 z';

/** The launcher icon, which has the same colours in both themes. */
export function AppIcon({size}: AppIconProps): ReactElement {
  const {primary, onPrimary} = THEMES.light.colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 72 72">
        <Rect x={18} y={18} width={72} height={72} rx={16} fill={primary} />
        <Path d={ICON_PATH} fill={onPrimary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
