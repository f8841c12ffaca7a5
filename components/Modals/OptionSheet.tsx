import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import type {Option} from '../Common/ChipGroup';
import {Icon} from '../Common/Icon';
import {ScrollBody} from '../Common/ScrollBody';
import {Touchable} from '../Common/Touchable';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

const MAX_UNVIRTUALIZED_OPTION_COUNT = 12;

/** A single choice from a list. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const {colors} = useTheme();
  const isLong = options.length > MAX_UNVIRTUALIZED_OPTION_COUNT;

  function renderOption(option: Option<Value>, key?: string): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={key}
        role="radio"
        aria-checked={isSelected}
        style={[layout.row, styles.option]}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'primary' : 'text'}
          style={layout.fill}>
          {option.label}
        </AppText>
        {isSelected && <Icon icon={faCheck} color={colors.primary} />}
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={isLong}>
      {isLong ? (
        <FlashList
          data={options}
          renderItem={({item}) => renderOption(item)}
          contentContainerStyle={layout.screenContent}
        />
      ) : (
        <ScrollBody>
          {options.map(option => renderOption(option, option.label))}
        </ScrollBody>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {paddingVertical: 12},
});
