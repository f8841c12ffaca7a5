import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';

interface ChildCardProps {
  title: string;
  onRemove(): void;
  children: ReactNode;
}

/** Frames the fields of one review target or payment. */
export function ChildCard({
  title,
  onRemove,
  children,
}: ChildCardProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <Card>
      <View style={layout.row}>
        <AppText variant="bodyStrong" style={layout.fill}>
          {title}
        </AppText>
        <IconButton
          icon={faXmark}
          label={t('campaignForm.remove', {title})}
          size={14}
          onPress={onRemove}
          style={layout.trailingIconButton}
        />
      </View>
      <View style={styles.fields}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 12, paddingBottom: 12},
});
