import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AddButtons} from '../components/Campaign/AddButtons';
import {BookVisitSheet} from '../components/Campaign/BookVisitSheet';
import {FirstCampaignPrompt} from '../components/Campaign/FirstCampaignPrompt';
import {AppText} from '../components/Common/AppText';
import {IconButton} from '../components/Common/IconButton';
import {Screen} from '../components/Common/Screen';
import {TabHeader} from '../components/Common/ScreenHeader';
import {SectionedList} from '../components/Common/SectionedList';
import {HomeNotices} from '../components/Home/HomeNotices';
import {HomeRow} from '../components/Home/HomeRow';
import {buildHomeSections} from '../components/Home/homeSections';
import type {Campaign} from '../lib/Domain/campaign';
import {buildHomeSummary} from '../lib/Domain/homeSummary';
import {useToday} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useAgendaSource} from '../lib/Hooks/useRecords';
import {layout} from '../styles/layout';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const {t, formatDate} = useLocalizer();
  const today = useToday();
  const source = useAgendaSource();
  const [campaignToBook, setCampaignToBook] = useState<Campaign | null>(null);
  const summary = useMemo(
    () => buildHomeSummary(source, today),
    [source, today],
  );
  const sections = useMemo(
    () => (summary.hasRecords ? buildHomeSections(summary, t) : []),
    [summary, t],
  );
  const overdueCount = summary.overdueItems.length;

  return (
    <Screen
      isInTab
      header={
        <TabHeader
          title={formatDate(today, 'heading')}
          actions={
            <IconButton
              icon={faGear}
              label={t('home.settings')}
              size={22}
              onPress={() => navigation.navigate('Settings')}
              style={layout.trailingIconButton}
            />
          }
        />
      }>
      <SectionedList
        sections={sections}
        getItemKey={entry => entry.key}
        renderItem={entry => (
          <HomeRow entry={entry} onBookVisit={setCampaignToBook} />
        )}
        header={
          <View style={styles.summary}>
            <AppText color="secondaryText">
              {t('home.todayCount', {itemCount: summary.todayItems.length})}
              {overdueCount > 0 && ' · '}
              {overdueCount > 0 && (
                <AppText color="danger">
                  {t('agenda.overdueCount', {overdueCount})}
                </AppText>
              )}
            </AppText>
            <HomeNotices />
          </View>
        }
        emptyState={<FirstCampaignPrompt />}
        hasFloatingButtons
      />
      <AddButtons />
      {campaignToBook && (
        <BookVisitSheet
          campaign={campaignToBook}
          onClose={() => setCampaignToBook(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 8},
});
