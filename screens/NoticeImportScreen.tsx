import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import type {ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../components/Common/AppText';
import {Button} from '../components/Common/Button';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {DraftCard} from '../components/NoticeImport/DraftCard';
import {NoticeEditor} from '../components/NoticeImport/NoticeEditor';
import {NoticeStatus} from '../components/NoticeImport/NoticeStatus';
import {MAX_NOTICE_LENGTH} from '../lib/Domain/limits';
import {isAnalysable, queueNotice} from '../lib/Domain/Notice/importState';
import {useIsOnline} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useSave} from '../lib/Hooks/useSave';
import {useSession} from '../lib/Hooks/useSession';
import {layout} from '../styles/layout';
import type {ScreenProps} from '../types/navigation';

export function NoticeImportScreen({
  navigation,
}: ScreenProps<'NoticeImport'>): ReactElement {
  const {imports} = useSession();
  const {notices, drafts} = useStore(imports.state);
  const {t} = useLocalizer();
  const isOnline = useIsOnline();
  const save = useSave();
  const notice = notices.at(0);
  const isAnalysing = notice?.phase === 'queued' && isOnline;
  const hasDrafts = drafts.length > 0;

  function analyseText(): void {
    Keyboard.dismiss();
    save(imports.updateNotice(queueNotice));
  }

  function addManually(): void {
    // Over-long text cannot be stored with a campaign, so it stays in the box.
    const isStorable = notice && notice.text.length <= MAX_NOTICE_LENGTH;
    navigation.navigate('CampaignForm', {
      mode: 'create',
      notice: isStorable ? notice : undefined,
    });
  }

  const footer = (
    <View style={layout.buttonRow}>
      <Button
        variant="outline"
        label={t('home.addManually')}
        onPress={addManually}
      />
      <Button
        icon={faWandMagicSparkles}
        label={t(
          isAnalysing ? 'noticeImport.analysing' : 'noticeImport.analyse',
        )}
        isDisabled={!isOnline || !isAnalysable(notice?.text ?? '')}
        isLoading={isAnalysing}
        onPress={analyseText}
        style={layout.grow}
      />
    </View>
  );

  return (
    <Screen
      header={<StackHeader title={t('noticeImport.title')} />}
      footer={notice?.phase !== 'analysed' && footer}>
      <ScrollBody gap={8}>
        <NoticeEditor notice={notice} isCompact={hasDrafts} />
        <NoticeStatus notices={notices} />
        {hasDrafts && (
          <AppText role="heading" aria-live="polite" variant="subheading">
            {t('noticeImport.foundCount', {count: drafts.length})}
          </AppText>
        )}
        {drafts.map(draft => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
        <AppText
          variant="caption"
          color="secondaryText"
          style={layout.centeredText}>
          {t(hasDrafts ? 'noticeImport.notSavedYet' : 'noticeImport.shareTip')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
