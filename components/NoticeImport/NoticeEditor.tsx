import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_NOTICE_LENGTH} from '../../lib/Domain/limits';
import {removeNotice} from '../../lib/Domain/Notice/importState';
import type {Notice} from '../../lib/Domain/Notice/importState';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {useUndoableSave} from '../../lib/Hooks/useUndoableSave';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {AppTextInput} from '../Form/AppTextInput';

interface NoticeEditorProps {
  notice: Notice | undefined;
  /** Leaves room for the drafts below. */
  isCompact: boolean;
}

export function NoticeEditor({
  notice,
  isCompact,
}: NoticeEditorProps): ReactElement {
  const {clipboard} = useDependencies();
  const {imports} = useSession();
  const {t, formatNumber} = useLocalizer();
  const save = useSave();
  const saveUndoably = useUndoableSave();
  const text = notice?.text ?? '';
  const isTooLong = text.length > MAX_NOTICE_LENGTH;

  function changeText(newText: string): void {
    save(
      imports.updateNotice(current => ({
        ...current,
        text: newText.normalize('NFC'),
        phase: 'editing',
      })),
    );
  }

  function clearNotice(cleared: Notice): void {
    saveUndoably({
      write: imports.updateState(state => removeNotice(state, cleared.id)),
      message: t('noticeImport.cleared'),
      undo: () =>
        imports.updateState(state => ({
          ...state,
          notices: [cleared, ...state.notices],
        })),
    });
  }

  return (
    <View>
      <AppTextInput
        multiline
        aria-label={t('noticeImport.textLabel')}
        autoCorrect={false}
        isInvalid={isTooLong}
        placeholder={t('noticeImport.placeholder')}
        value={text}
        onChangeText={changeText}
        style={isCompact ? styles.compactInput : styles.input}
      />
      <View style={layout.row}>
        <AppText
          variant="caption"
          color={isTooLong ? 'danger' : 'secondaryText'}
          style={layout.fill}>
          {`${formatNumber(text.length)} / ${formatNumber(MAX_NOTICE_LENGTH)}`}
        </AppText>
        {text === '' && (
          <Button
            isCompact
            variant="text"
            icon={faPaste}
            label={t('common.paste')}
            onPress={async () => changeText(await clipboard.readText())}
          />
        )}
        {notice && (text !== '' || notice.sourceUrl !== null) && (
          <Button
            isCompact
            variant="text"
            label={t('common.clear')}
            onPress={() => clearNotice(notice)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {fontSize: 15, height: 200, lineHeight: 22},
  compactInput: {fontSize: 15, height: 110, lineHeight: 22},
});
