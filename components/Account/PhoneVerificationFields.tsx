import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {parsePhoneCode} from '../../lib/Domain/Account/credentials';
import {MINUTE_MS} from '../../lib/Domain/dates';
import {formatMobileNumber} from '../../lib/Domain/Input/phone';
import {PHONE_CODE_LENGTH, PHONE_CODE_TTL_MS} from '../../lib/Domain/phoneCode';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import type {
  PhoneVerification,
  SentCode,
} from '../../lib/Hooks/usePhoneVerification';
import {useSecondsUntil} from '../../lib/Hooks/useSecondsUntil';
import {AppText} from '../Common/AppText';
import {FormTextField} from '../Form/TextField';
import {LinkButton, LinkRow} from './LinkRow';
import {RequestErrorBanner} from './RequestErrorBanner';

interface PhoneVerificationFieldsProps {
  verification: PhoneVerification;
  /** Says what the number is used for. */
  phoneHint: string;
}

interface CodeStepProps {
  verification: PhoneVerification;
  sentCode: SentCode;
}

function PhoneStep({
  verification: {form, submitForm},
  phoneHint,
}: PhoneVerificationFieldsProps): ReactElement {
  const {t} = useLocalizer();

  function changePhone(text: string): void {
    form.setValue('phone', text);
    form.clearErrors();
  }

  return (
    <>
      <FormTextField
        name="phone"
        label={t('account.phone.label')}
        hint={phoneHint}
        autoComplete="tel"
        inputMode="tel"
        placeholder="010-1234-5678"
        onChangeText={changePhone}
        onSubmitEditing={() => submitForm()}
      />
      <RequestErrorBanner />
    </>
  );
}

function CodeStep({verification, sentCode}: CodeStepProps): ReactElement {
  const {form, isPending, submitForm, resendCode, editPhone} = verification;
  const {t} = useLocalizer();
  const secondCount = useSecondsUntil(sentCode.resendAt);

  // The input has no `maxLength`, which would cut a pasted code that has spaces.
  function changeCode(text: string): void {
    const code = parsePhoneCode(text);
    form.setValue('code', code ?? text);
    form.clearErrors();
    if (code !== null) {
      submitForm();
    }
  }

  return (
    <>
      <FormTextField
        name="code"
        label={t('account.phone.code')}
        hint={t('account.phone.codeHint', {
          phone: formatMobileNumber(sentCode.phone),
          minuteCount: PHONE_CODE_TTL_MS / MINUTE_MS,
        })}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        placeholder={t('account.phone.codePlaceholder', {
          digitCount: PHONE_CODE_LENGTH,
        })}
        onChangeText={changeCode}
        onSubmitEditing={() => submitForm()}
      />
      <RequestErrorBanner />
      <LinkRow>
        <LinkButton
          label={t('account.phone.change')}
          isDisabled={isPending}
          onPress={editPhone}
        />
        {secondCount > 0 ? (
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.countdown}>
            {t('account.phone.resendIn', {secondCount})}
          </AppText>
        ) : (
          <LinkButton
            label={t('account.phone.resend')}
            isDisabled={isPending}
            onPress={() => resendCode(sentCode.phone)}
          />
        )}
      </LinkRow>
    </>
  );
}

/** The number, then its code. The parent places the submit button above the keyboard. */
export function PhoneVerificationFields({
  verification,
  phoneHint,
}: PhoneVerificationFieldsProps): ReactElement {
  const {form, sentCode} = verification;
  return (
    <FormProvider {...form}>
      {sentCode ? (
        <CodeStep verification={verification} sentCode={sentCode} />
      ) : (
        <PhoneStep verification={verification} phoneHint={phoneHint} />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  countdown: {fontVariant: ['tabular-nums'], paddingHorizontal: 12},
});
