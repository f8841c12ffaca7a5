import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Touchable} from '../Common/Touchable';

const SIGN_IN_METHODS = ['email', 'phone'] as const;

export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

interface SignInMethodTabsProps {
  value: SignInMethod;
  isDisabled: boolean;
  onChange(method: SignInMethod): void;
}

export function SignInMethodTabs({
  value,
  isDisabled,
  onChange,
}: SignInMethodTabsProps): ReactElement {
  const {t} = useLocalizer();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {SIGN_IN_METHODS.map(method => (
        <Touchable
          key={method}
          role="tab"
          aria-selected={method === value}
          disabled={isDisabled}
          onPress={() => onChange(method)}
          style={[styles.tab, method === value && styles.selected]}>
          <AppText
            variant="subheading"
            color={method === value ? 'primary' : 'secondaryText'}
            style={layout.centeredText}>
            {t(`account.method.${method}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    tabs: {flexDirection: 'row'},
    tab: {
      borderBottomColor: colors.border,
      borderBottomWidth: 2,
      flex: 1,
      justifyContent: 'center',
    },
    selected: {borderBottomColor: colors.primary},
  }),
);
