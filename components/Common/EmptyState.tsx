import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import type {Tone} from '../../styles/theme';
import {AppText} from './AppText';
import type {IconDefinition} from './Icon';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  message: string;
  /** The controls for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={layout.centeredText}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  title: {marginTop: 8, textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: 8, marginTop: 12},
});
