import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AgendaRow} from '../components/Agenda/AgendaRow';
import {MonthGrid} from '../components/Calendar/MonthGrid';
import {AppText} from '../components/Common/AppText';
import {Button} from '../components/Common/Button';
import {Card} from '../components/Common/Card';
import {ChipGroup} from '../components/Common/ChipGroup';
import {Screen} from '../components/Common/Screen';
import {TabHeader} from '../components/Common/ScreenHeader';
import {SectionedList} from '../components/Common/SectionedList';
import {SectionHeader} from '../components/Common/SectionHeader';
import {buildAgenda} from '../lib/Domain/agenda';
import {AGENDA_TYPES} from '../lib/Domain/agendaItems';
import type {AgendaType} from '../lib/Domain/agendaItems';
import {getMonthPart, getMonthRange} from '../lib/Domain/dates';
import type {LocalDate} from '../lib/Domain/dates';
import {getHolidayName} from '../lib/Domain/holidays';
import {joinLabels} from '../lib/Helpers/labels';
import {useToday} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useAgendaSource} from '../lib/Hooks/useRecords';
import {layout} from '../styles/layout';

const LIST_SCOPES = ['day', 'month'] as const;

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const {t, formatDate, formatShortMonth} = useLocalizer();
  const today = useToday();
  const source = useAgendaSource();
  // `null` follows today across midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [pickedType, setPickedType] = useState<AgendaType | null>(null);
  const [scope, setScope] = useState<(typeof LIST_SCOPES)[number]>('day');

  const selectedDate = pickedDate ?? today;
  const month = getMonthPart(selectedDate);
  const availableTypes = AGENDA_TYPES.filter(
    type => type !== 'wedding' || source.weddingEnabled,
  );
  const typeFilter = availableTypes.find(type => type === pickedType) ?? null;
  const monthItems = useMemo(
    () =>
      buildAgenda(source, getMonthRange(month)).items.filter(
        item => typeFilter === null || item.type === typeFilter,
      ),
    [source, month, typeFilter],
  );
  const isDayScope = scope === 'day';
  const items = isDayScope
    ? monthItems.filter(item => item.date === selectedDate)
    : monthItems;
  const holidayName = isDayScope ? getHolidayName(selectedDate) : null;

  const listHeader = (
    <View style={styles.listHeader}>
      <ChipGroup<AgendaType | null>
        label={t('calendar.typeFilter')}
        options={[
          {value: null, label: t('common.all')},
          ...availableTypes.map(type => ({
            value: type,
            label: t(`agenda.type.${type}`),
            dotColor: type,
          })),
        ]}
        value={typeFilter}
        onChange={setPickedType}
      />
      <MonthGrid
        items={monthItems}
        selectedDate={selectedDate}
        onSelectDate={setPickedDate}
      />
      <SectionHeader
        title={joinLabels([
          isDayScope ? formatDate(selectedDate) : formatShortMonth(month),
          holidayName && t('calendar.holiday', {name: holidayName}),
          t('calendar.itemCount', {count: items.length}),
        ])}
        accessory={
          <ChipGroup
            label={t('calendar.scope')}
            options={LIST_SCOPES.map(value => ({
              value,
              label: t(`calendar.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        }
      />
    </View>
  );

  return (
    <Screen
      isInTab
      header={
        <TabHeader
          title={t('common.tab.Calendar')}
          actions={
            <Button
              isCompact
              variant="tint"
              label={t('calendar.today')}
              onPress={() => setPickedDate(null)}
            />
          }
        />
      }>
      <SectionedList
        sections={[{key: 'items', items}]}
        getItemKey={item => item.key}
        renderItem={item => <AgendaRow item={item} showsDate={!isDayScope} />}
        header={listHeader}
        emptyState={
          <Card style={layout.paddedCard}>
            <AppText color="secondaryText" style={layout.centeredText}>
              {t(`calendar.empty.${scope}`)}
            </AppText>
            <Button
              isCompact
              variant="tint"
              icon={faPlus}
              label={t('calendar.add')}
              onPress={() =>
                navigation.navigate('CampaignForm', {
                  mode: 'create',
                  date: selectedDate,
                })
              }
            />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: 4, paddingBottom: 4},
});
