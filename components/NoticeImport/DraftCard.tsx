import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  hasDeadlineBeforeVisit,
  hasNoDeadline,
} from '../../lib/Domain/campaignDates';
import type {AiDraft} from '../../lib/Domain/Notice/importState';
import {useDraftReview} from '../../lib/Hooks/useDraftReview';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {FactRows} from '../Campaign/FactRows';
import {KindBadge} from '../Campaign/KindBadge';
import {VisitConflictWarning} from '../Campaign/VisitConflictWarning';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ChipGroup} from '../Common/ChipGroup';
import {YearQuestion} from './YearQuestion';

interface DraftCardProps {
  draft: AiDraft;
}

export const DraftCard = memo(function MemoizedDraftCard({
  draft,
}: DraftCardProps): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  const review = useDraftReview(draft);
  const {campaign, facts, matchingCampaign, isUpdate} = review;
  const values = draft.proposedJson;
  const isDeadlineInvalid = hasDeadlineBeforeVisit(campaign);
  const isDeadlineMissing =
    hasNoDeadline(campaign) && campaign.deadlineOffsetDays === null;

  return (
    <Card style={styles.card}>
      <View>
        <View style={[layout.row, styles.header]}>
          <AppText role="heading" variant="heading" style={layout.fill}>
            {values.title}
          </AppText>
          <KindBadge kind={campaign.kind} />
        </View>
        <FactRows facts={facts} hasLeadingDivider />
      </View>
      {matchingCampaign && (
        <Banner
          tone="neutral"
          message={t(
            isUpdate && facts.length === 0
              ? 'noticeImport.match.unchanged'
              : 'noticeImport.match.found',
            {
              title: matchingCampaign.title,
            },
          )}>
          <ChipGroup
            label={t('noticeImport.match.choice')}
            options={[
              {value: true, label: t('noticeImport.match.update')},
              {value: false, label: t('noticeImport.match.addNew')},
            ]}
            value={isUpdate}
            onChange={review.setPrefersUpdate}
          />
        </Banner>
      )}
      {values.previousYearValues && (
        <YearQuestion
          draftId={draft.id}
          choices={[values.previousYearValues, values]}
        />
      )}
      {isDeadlineMissing && (
        <Banner tone="warning" message={t('noticeImport.missingDeadline')} />
      )}
      {isDeadlineInvalid && (
        <Banner
          tone="danger"
          message={t('campaignForm.error.deadlineBeforeVisit')}
        />
      )}
      <VisitConflictWarning
        visitAt={campaign.visitAt}
        campaignId={campaign.id}
      />
      <View style={layout.buttonRow}>
        <Button
          variant="outline"
          label={t('noticeImport.discard')}
          onPress={review.discardDraft}
        />
        <Button
          variant="outline"
          label={t('common.edit')}
          isDisabled={values.previousYearValues !== null}
          onPress={() =>
            navigation.navigate('CampaignForm', review.editingSource)
          }
        />
        <Button
          label={t(isUpdate ? 'noticeImport.update' : 'noticeImport.confirm')}
          isDisabled={values.previousYearValues !== null || isDeadlineInvalid}
          isLoading={review.isSaving}
          onPress={review.confirmDraft}
          style={layout.grow}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 8, paddingBottom: 16},
  header: {paddingVertical: 10},
});
