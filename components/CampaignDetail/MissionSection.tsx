import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatHashtags} from '../../lib/Helpers/campaignFacts';
import {useExternalActions} from '../../lib/Hooks/useExternalActions';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useUpdateCampaign} from '../../lib/Hooks/useUpdateCampaign';
import {layout} from '../../styles/layout';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {SectionHeader} from '../Common/SectionHeader';
import {Checkbox} from '../Form/Checkbox';
import type {CampaignProps} from './CampaignSummary';

export function MissionSection({campaign}: CampaignProps): ReactElement | null {
  const {t} = useLocalizer();
  const {copyText} = useExternalActions();
  const updateCampaign = useUpdateCampaign(campaign.id);
  const {keywords, missions} = campaign;
  if (keywords.length + missions.length === 0) {
    return null;
  }

  function setMissionDone(text: string, done: boolean): void {
    updateCampaign(current => ({
      ...current,
      missions: current.missions.map(mission =>
        mission.text === text ? {text, done} : mission,
      ),
    }));
  }

  return (
    <>
      <SectionHeader title={t('campaign.field.missions')} />
      <Card>
        {keywords.length > 0 && (
          <View style={layout.row}>
            <View style={[layout.badgeRow, styles.keywords]}>
              {keywords.map(keyword => (
                <Badge
                  key={keyword}
                  label={formatHashtags([keyword])}
                  tone="neutral"
                />
              ))}
            </View>
            <IconButton
              icon={faCopy}
              label={t('campaignDetail.copyKeywords')}
              color="primary"
              onPress={() => copyText(formatHashtags(keywords))}
              style={layout.trailingIconButton}
            />
          </View>
        )}
        {missions.map(({text, done}) => (
          <Checkbox
            key={text}
            label={text}
            isChecked={done}
            onChange={isChecked => setMissionDone(text, isChecked)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  keywords: {flex: 1, paddingVertical: 10},
});
