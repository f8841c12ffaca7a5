import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import type {Tone} from '../../styles/theme';
import {AppText} from './AppText';
import type {IconDefinition} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconDefinition;
  tone?: Tone;
  /** Static content at the end of the row, such as a badge. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  action?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  trailing,
  action,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return (
    <View style={layout.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
  },
  trailing: {alignItems: 'flex-end', gap: 2, maxWidth: '50%'},
  action: {maxWidth: '45%'},
});
