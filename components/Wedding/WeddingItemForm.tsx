import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {arktypeResolver} from '@hookform/resolvers/arktype';
import {useMemo, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {AccessibilityInfo, View} from 'react-native';
import type {ScrollView} from 'react-native';
import {pickChangedFields} from '../../lib/Domain/changedFields';
import type {WeddingCategory, WeddingItem} from '../../lib/Domain/weddingItem';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {useUndoableSave} from '../../lib/Hooks/useUndoableSave';
import {useUnsavedChangesGuard} from '../../lib/Hooks/useUnsavedChangesGuard';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';
import {Screen} from '../Common/Screen';
import {StackHeader} from '../Common/ScreenHeader';
import {ScrollBody} from '../Common/ScrollBody';
import {FormTextField} from '../Form/TextField';
import {WeddingItemInputs} from './WeddingItemInputs';
import {
  createBlankValues,
  createWeddingItemSchema,
  toFormValues,
} from './weddingItemValues';
import type {WeddingItemFields, WeddingItemValues} from './weddingItemValues';

interface WeddingItemFormProps {
  /** The item as it was when the form opened, or `null` to create items. */
  initialItem: WeddingItem | null;
  initialCategory: WeddingCategory;
}

export function WeddingItemForm({
  initialItem,
  initialCategory,
}: WeddingItemFormProps): ReactElement {
  const {editor} = useSession();
  const {clock} = useDependencies();
  const {t} = useLocalizer();
  const save = useSave();
  const saveUndoably = useUndoableSave();
  const scrollRef = useRef<ScrollView>(null);
  // Shown under the title, because the open keyboard would cover a toast.
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  const schema = useMemo(() => createWeddingItemSchema(t), [t]);
  const form = useForm<WeddingItemValues, unknown, WeddingItemFields>({
    defaultValues: initialItem
      ? toFormValues(initialItem)
      : createBlankValues(initialCategory),
    resolver: arktypeResolver(schema),
  });
  const {isDirty, isSubmitting} = form.formState;
  const leaveForm = useUnsavedChangesGuard(isDirty);
  const isNew = initialItem === null;

  function writeFields(fields: WeddingItemFields): Promise<void> {
    if (isNew) {
      return editor.createWeddingItem(blank => ({...blank, ...fields}));
    }
    return editor.updateWeddingItem(initialItem.id, current => ({
      ...current,
      ...pickChangedFields(initialItem, fields),
      // Keeps the edit when another device deleted the item while the form was open.
      deletedAt: null,
    }));
  }

  const saveAndLeave = form.handleSubmit(async fields => {
    if (await save(writeFields(fields))) {
      leaveForm();
    }
  });

  const saveAndContinue = form.handleSubmit(async fields => {
    if (!isSubmitting && (await save(writeFields(fields)))) {
      const message = t('wedding.form.added', {title: fields.title});
      setAddedMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
      form.reset(createBlankValues(fields.category), {keepFieldsRef: true});
      form.setFocus('title');
      scrollRef.current?.scrollTo({y: 0});
    }
  });

  async function deleteItem({id}: WeddingItem): Promise<void> {
    const writeDeletedAt = (deletedAt: number | null): Promise<void> =>
      editor.updateWeddingItem(id, current => ({...current, deletedAt}));
    const isDeleted = await saveUndoably({
      write: writeDeletedAt(clock.getNow()),
      message: t('wedding.deleted'),
      undo: () => writeDeletedAt(null),
    });
    if (isDeleted) {
      leaveForm();
    }
  }

  const header = (
    <StackHeader
      title={t(isNew ? 'wedding.form.createTitle' : 'wedding.form.editTitle')}
      actions={
        !isNew && (
          <IconButton
            icon={faTrash}
            label={t('common.delete')}
            onPress={() => deleteItem(initialItem)}
          />
        )
      }
    />
  );
  const isFinished = addedMessage !== null && !isDirty;
  const footer = (
    <View style={layout.buttonRow}>
      {isNew && (
        <Button
          variant="tint"
          label={t('wedding.form.saveAndContinue')}
          onPress={saveAndContinue}
          style={layout.grow}
        />
      )}
      <Button
        label={t(isFinished ? 'common.close' : 'common.save')}
        isLoading={isSubmitting}
        onPress={isFinished ? leaveForm : saveAndLeave}
        style={layout.grow}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>
        <ScrollBody ref={scrollRef} gap={12}>
          <FormTextField
            name="title"
            label={t('wedding.form.title')}
            placeholder={t('wedding.form.titlePlaceholder')}
            hint={addedMessage}
            autoFocus={isNew}
            enterKeyHint={isNew ? 'next' : 'done'}
            submitBehavior={isNew ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={isNew ? () => saveAndContinue() : undefined}
          />
          <WeddingItemInputs />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
