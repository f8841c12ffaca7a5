import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {AppTextInput} from './AppTextInput';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({
  label,
  placeholder,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  return (
    <AppTextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      leading={
        <View style={styles.icon}>
          <Icon icon={faMagnifyingGlass} color={colors.placeholder} size={14} />
        </View>
      }
      trailing={
        query !== '' && (
          <IconButton
            icon={faXmark}
            label={t('common.clearField', {label})}
            size={14}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: {paddingLeft: 14},
});
