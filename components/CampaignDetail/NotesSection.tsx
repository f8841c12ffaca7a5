import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Disclosure} from '../Common/Disclosure';
import {SectionHeader} from '../Common/SectionHeader';
import type {CampaignProps} from './CampaignSummary';

export function NotesSection({campaign}: CampaignProps): ReactElement {
  const {t} = useLocalizer();
  const [isSourceExpanded, setIsSourceExpanded] = useState(false);
  return (
    <>
      {campaign.notes !== null && (
        <>
          <SectionHeader title={t('campaign.field.notes')} />
          <Card style={layout.paddedCard}>
            <AppText selectable>{campaign.notes}</AppText>
          </Card>
        </>
      )}
      {campaign.sourceText !== null && (
        <View style={styles.source}>
          <Disclosure
            title={t('campaignDetail.section.source')}
            isExpanded={isSourceExpanded}
            onChange={setIsSourceExpanded}>
            <Card style={layout.paddedCard}>
              <AppText selectable color="secondaryText">
                {campaign.sourceText}
              </AppText>
            </Card>
          </Disclosure>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  source: {paddingTop: 8},
});
