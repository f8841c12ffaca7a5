import {faEnvelopeOpenText} from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import {arktypeResolver} from '@hookform/resolvers/arktype';
import {type} from 'arktype';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {EmailField} from '../components/Account/EmailField';
import {RequestErrorBanner} from '../components/Account/RequestErrorBanner';
import {AppText} from '../components/Common/AppText';
import {Button} from '../components/Common/Button';
import {EmptyState} from '../components/Common/EmptyState';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {defineEmailField} from '../lib/Helpers/accountFields';
import {useDependencies} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useServerRequest} from '../lib/Hooks/useServerRequest';
import {layout} from '../styles/layout';
import type {ScreenProps} from '../types/navigation';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const {auth} = useDependencies();
  const {t, language} = useLocalizer();
  const [recipient, setRecipient] = useState<string | null>(null);
  const schema = useMemo(() => type({email: defineEmailField(t)}), [t]);
  const form = useForm<{email: string}>({
    defaultValues: {email: route.params.email},
    resolver: arktypeResolver(schema),
  });
  const {isPending, sendRequest} = useServerRequest(form, {
    invalidEmail: 'email',
  });
  const submitForm = form.handleSubmit(({email}) =>
    sendRequest(async () => {
      await auth.sendPasswordReset(email, language);
      setRecipient(email);
    }),
  );
  const mainAction =
    recipient === null
      ? {label: t('account.reset.send'), onPress: submitForm}
      : {label: t('account.reset.back'), onPress: navigation.goBack};

  return (
    <Screen
      header={<StackHeader title={t('account.reset.title')} />}
      footer={<Button {...mainAction} isLoading={isPending} />}>
      <ScrollBody gap={16}>
        {recipient === null ? (
          <FormProvider {...form}>
            <AppText color="secondaryText">{t('account.reset.intro')}</AppText>
            <EmailField
              enterKeyHint="send"
              onSubmitEditing={() => submitForm()}
            />
            <RequestErrorBanner />
          </FormProvider>
        ) : (
          <EmptyState
            icon={faEnvelopeOpenText}
            title={t('account.reset.sentTitle')}
            message={t('account.reset.sentMessage')}>
            <AppText variant="bodyStrong" style={layout.centeredText}>
              {recipient}
            </AppText>
            <Button
              isCompact
              variant="text"
              label={t('account.reset.retry')}
              onPress={() => setRecipient(null)}
            />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
