import {arktypeResolver} from '@hookform/resolvers/arktype';
import {type} from 'arktype';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {ReviewTarget} from '../../lib/Domain/campaign';
import {setPostedUrl} from '../../lib/Domain/statusSteps';
import {
  defineOptionalUrl,
  defineRequiredUrl,
} from '../../lib/Helpers/formFields';
import type {TextFieldSchema} from '../../lib/Helpers/formFields';
import {getPlatformLabel} from '../../lib/Helpers/labels';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSession} from '../../lib/Hooks/useSession';
import {Button} from '../Common/Button';
import {FormTextField} from '../Form/TextField';
import {EditSheet} from '../Modals/EditSheet';

interface ReviewUrlSheetProps {
  target: ReviewTarget;
  onClose(): void;
}

export function ReviewUrlSheet({
  target,
  onClose,
}: ReviewUrlSheetProps): ReactElement {
  const {clipboard, clock} = useDependencies();
  const {editor} = useSession();
  const {t} = useLocalizer();
  const isPosted = target.postedUrl !== null;
  const schema = useMemo(() => {
    const url: TextFieldSchema<string | null> = isPosted
      ? defineOptionalUrl(t)
      : defineRequiredUrl(t);
    return type({url});
  }, [isPosted, t]);
  const form = useForm({
    defaultValues: {url: target.postedUrl ?? ''},
    resolver: arktypeResolver(schema),
  });
  const isEmpty = useWatch({control: form.control, name: 'url'}) === '';

  async function pasteOrClearUrl(): Promise<void> {
    const url = isEmpty ? await clipboard.readText() : '';
    form.setValue('url', url, {shouldDirty: true, shouldValidate: isEmpty});
  }

  return (
    <EditSheet
      title={t('campaignDetail.urlTitle', {
        platform: getPlatformLabel(target, t),
      })}
      form={form}
      writeValues={({url}) =>
        editor.updateCampaign(target.campaignId, campaign =>
          setPostedUrl(campaign, target.id, url, clock.getNow()),
        )
      }
      onClose={onClose}>
      <FormTextField
        name="url"
        label={t('campaignDetail.urlLabel')}
        hint={isPosted ? t('campaignDetail.urlRemovalHint') : null}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        placeholder="https://"
        trailing={
          <Button
            isCompact
            variant="text"
            label={t(isEmpty ? 'common.paste' : 'common.clear')}
            onPress={pasteOrClearUrl}
          />
        }
      />
    </EditSheet>
  );
}
