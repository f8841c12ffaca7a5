import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function SectionHeader({
  title,
  accessory,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      <AppText
        role="heading"
        variant="subheading"
        style={[layout.fill, styles.title]}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 12},
  title: {paddingVertical: 8},
});
