import {startTransition, useOptimistic} from 'react';
import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {THEMES} from '../../styles/theme';
import type {Tone} from '../../styles/theme';
import type {IconDefinition} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconDefinition;
  tone?: Tone;
  isOn: boolean;
  /** The switch shows the new value until a returned promise settles. */
  onChange(isOn: boolean): void | Promise<unknown>;
}

export function SwitchRow({
  label,
  description,
  icon,
  tone,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  // A native switch reverts unless `value` follows it in the next render.
  const [value, setOptimisticValue] = useOptimistic(isOn);

  function changeValue(newValue: boolean): void {
    startTransition(async () => {
      setOptimisticValue(newValue);
      await onChange(newValue);
    });
  }

  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      tone={tone}
      action={
        <Switch
          accessibilityLabel={label}
          thumbColor={THEMES.light.colors.surface}
          trackColor={{false: colors.controlBorder, true: colors.primary}}
          value={value}
          onValueChange={changeValue}
        />
      }
    />
  );
}
