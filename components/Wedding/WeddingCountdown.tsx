import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LocalDate} from '../../lib/Domain/dates';
import {formatCountdown} from '../../lib/Helpers/labels';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile} from '../../lib/Hooks/useRecords';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {useTheme} from '../../lib/Hooks/useTheme';
import {useUndoableSave} from '../../lib/Hooks/useUndoableSave';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Touchable} from '../Common/Touchable';
import {PickerDialog} from '../Modals/PickerDialog';

/** Shows the wedding's D-day, and sets or clears its date. */
export function WeddingCountdown(): ReactElement {
  const {editor} = useSession();
  const {weddingDate} = useProfile();
  const {t, formatDate} = useLocalizer();
  const {colors} = useTheme();
  const today = useToday();
  const save = useSave();
  const saveUndoably = useUndoableSave();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('wedding.date');
  const caption = weddingDate
    ? formatDate(weddingDate, 'heading')
    : t('wedding.setDateHint');
  const headline = weddingDate
    ? formatCountdown(weddingDate, today)
    : t('wedding.setDate');

  function writeDate(date: LocalDate | null): Promise<void> {
    return editor.updateProfile(profile => ({...profile, weddingDate: date}));
  }

  function confirmDate(date: LocalDate): void {
    setIsPickerOpen(false);
    save(writeDate(date));
  }

  function clearDate(): void {
    saveUndoably({
      write: writeDate(null),
      message: t('wedding.dateCleared'),
      undo: () => writeDate(weddingDate),
    });
  }

  return (
    <View style={layout.row}>
      <Touchable
        aria-label={`${label}, ${caption}, ${headline}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}>
        <View style={layout.row}>
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.caption}>
            {caption}
          </AppText>
          <Icon icon={faPen} color={colors.placeholder} size={10} />
        </View>
        <AppText variant={weddingDate ? 'display' : 'heading'} color="wedding">
          {headline}
        </AppText>
      </Touchable>
      {weddingDate !== null && (
        <IconButton
          icon={faCalendarXmark}
          label={t('common.clearField', {label})}
          color="placeholder"
          size={16}
          onPress={clearDate}
          style={layout.trailingIconButton}
        />
      )}
      {isPickerOpen && (
        <PickerDialog
          mode="date"
          title={label}
          initialValue={weddingDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: {flex: 1, paddingVertical: 10},
  caption: {flexShrink: 1},
});
