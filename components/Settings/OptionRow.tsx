import {useState} from 'react';
import type {ReactElement} from 'react';
import type {IconDefinition} from '../Common/Icon';
import {OptionSheet} from '../Modals/OptionSheet';
import {SettingRow} from './SettingRow';

interface OptionRowProps<Value> {
  icon: IconDefinition;
  title: string;
  value: Value;
  /** Called only while the sheet is open. */
  listValues(): readonly Value[];
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

/** A setting that is chosen from a list. */
export function OptionRow<Value>({
  icon,
  title,
  value,
  listValues,
  getLabel,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={listValues().map(optionValue => ({
            value: optionValue,
            label: getLabel(optionValue),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
