import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getDatePart} from '../../lib/Domain/dates';
import {chooseDraftValues} from '../../lib/Domain/Notice/importState';
import type {DraftValues} from '../../lib/Domain/Notice/noticeDraft';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {layout} from '../../styles/layout';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';

interface YearQuestionProps {
  draftId: string;
  choices: [earlier: DraftValues, later: DraftValues];
}

function listDates(values: DraftValues): (string | null)[] {
  return [
    values.visitAt,
    values.reviewDeadline,
    values.publishAt,
    values.draftDeadline,
    values.visitWindowEnd,
    values.visitWindowStart,
    values.receivedAt,
    ...values.reviewTargets.map(target => target.deadline),
    ...values.fees.map(fee => fee.expectedAt),
  ];
}

export function YearQuestion({
  draftId,
  choices,
}: YearQuestionProps): ReactElement {
  const {imports} = useSession();
  const {t, formatDate} = useLocalizer();
  const save = useSave();
  const [earlierDates, laterDates] = choices.map(listDates);
  const differingIndex = earlierDates.findIndex(
    (date, index) => date !== laterDates[index],
  );

  function getChoiceLabel(values: DraftValues): string {
    const date = listDates(values)[differingIndex];
    return date
      ? formatDate(getDatePart(date), 'withYear')
      : t('campaign.paymentUndated');
  }

  return (
    <Banner tone="warning" message={t('noticeImport.whichYear')}>
      <View style={layout.buttonRow}>
        {choices.map((values, index) => (
          <Button
            key={index}
            isCompact
            variant="outline"
            label={getChoiceLabel(values)}
            onPress={() =>
              save(
                imports.updateState(state =>
                  chooseDraftValues(state, draftId, values),
                ),
              )
            }
            style={layout.grow}
          />
        ))}
      </View>
    </Banner>
  );
}
