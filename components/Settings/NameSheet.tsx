import {arktypeResolver} from '@hookform/resolvers/arktype';
import {type} from 'arktype';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {MAX_NAME_LENGTH} from '../../lib/Domain/limits';
import {defineRequiredText} from '../../lib/Helpers/formFields';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile} from '../../lib/Hooks/useRecords';
import {useSession} from '../../lib/Hooks/useSession';
import {DisplayNameField} from '../Account/DisplayNameField';
import {EditSheet} from '../Modals/EditSheet';

interface NameSheetProps {
  onClose(): void;
}

export function NameSheet({onClose}: NameSheetProps): ReactElement {
  const {editor} = useSession();
  const {displayName} = useProfile();
  const {t} = useLocalizer();
  const schema = useMemo(
    () => type({displayName: defineRequiredText(t, MAX_NAME_LENGTH)}),
    [t],
  );
  const form = useForm<{displayName: string}>({
    defaultValues: {displayName},
    resolver: arktypeResolver(schema),
  });

  return (
    <EditSheet
      title={t('account.name.edit')}
      form={form}
      writeValues={values =>
        editor.updateProfile(profile => ({...profile, ...values}))
      }
      onClose={onClose}>
      <DisplayNameField />
    </EditSheet>
  );
}
