import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';

export type {IconDefinition};

interface IconProps {
  icon: IconDefinition;
  color: string;
  size?: number;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export const Icon = memo(function MemoizedIcon({
  icon,
  color,
  size = 16,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} color={color} size={size} />
    </View>
  );
});
