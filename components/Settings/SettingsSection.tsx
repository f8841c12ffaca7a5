import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../Common/Card';
import {SectionHeader} from '../Common/SectionHeader';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <Card>{children}</Card>
    </View>
  );
}
