import {arktypeResolver} from '@hookform/resolvers/arktype';
import {type} from 'arktype';
import {useMemo, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import type {Timestamp} from '../Domain/dates';
import {PHONE_CODE_RESEND_INTERVAL_MS} from '../Domain/phoneCode';
import type {VerifyPhoneCodeRequest} from '../Domain/phoneCode';
import {definePhoneCodeField, definePhoneField} from '../Helpers/accountFields';
import {useDependencies} from './useAppServices';
import {useLocalizer} from './useLocalizer';
import {useServerRequest} from './useServerRequest';

export interface VerifiedPhone {
  phone: string;
  customToken: string;
}

export interface SentCode {
  phone: string;
  resendAt: Timestamp;
}

export interface PhoneVerification {
  form: UseFormReturn<VerifyPhoneCodeRequest>;
  /** `null` while the user enters the number. */
  sentCode: SentCode | null;
  isPending: boolean;
  submitLabel: string;
  submitForm(): Promise<void>;
  resendCode(phone: string): Promise<void>;
  editPhone(): void;
}

/** Asks for a number, then for its code. A rejection of `onVerified` is shown in the form. */
export function usePhoneVerification(
  onVerified: (result: VerifiedPhone) => Promise<void>,
): PhoneVerification {
  const {api, clock} = useDependencies();
  const {t, language} = useLocalizer();
  const [lastSentCode, setLastSentCode] = useState<SentCode | null>(null);
  const [isCodeStep, setIsCodeStep] = useState(false);
  const resultRef = useRef<VerifiedPhone | null>(null);
  const schema = useMemo(() => {
    const phone = definePhoneField(t);
    return isCodeStep
      ? type({phone, code: definePhoneCodeField(t)})
      : type({phone, code: 'string'});
  }, [isCodeStep, t]);
  const form = useForm<VerifyPhoneCodeRequest>({
    defaultValues: {phone: '', code: ''},
    resolver: arktypeResolver(schema),
    // The first step is a submit, after which the default would flag a half-typed code.
    reValidateMode: 'onSubmit',
  });
  const {isPending, sendRequest} = useServerRequest(form, {
    codeExpired: 'code',
    invalidPhone: 'phone',
    phoneInUse: 'code',
    tooManyAttempts: 'code',
    wrongCode: 'code',
  });

  async function requestCode(phone: string): Promise<void> {
    // The server would refuse the request, and the earlier code is still valid.
    const hasRecentCode =
      lastSentCode?.phone === phone && clock.getNow() < lastSentCode.resendAt;
    if (!hasRecentCode) {
      await api.requestPhoneCode({phone, language});
      const resendAt = clock.getNow() + PHONE_CODE_RESEND_INTERVAL_MS;
      setLastSentCode({phone, resendAt});
      resultRef.current = null;
    }
    form.setValue('code', '');
    setIsCodeStep(true);
  }

  async function verifyCode(request: VerifyPhoneCodeRequest): Promise<void> {
    // A code works once, so a retry after `onVerified` failed reuses the result.
    resultRef.current ??= {
      phone: request.phone,
      ...(await api.verifyPhoneCode(request)),
    };
    await onVerified(resultRef.current);
  }

  return {
    form,
    sentCode: isCodeStep ? lastSentCode : null,
    isPending,
    submitLabel: t(isCodeStep ? 'account.phone.verify' : 'account.phone.send'),
    submitForm: form.handleSubmit(values =>
      sendRequest(() =>
        isCodeStep ? verifyCode(values) : requestCode(values.phone),
      ),
    ),
    resendCode: phone => sendRequest(() => requestCode(phone)),
    editPhone() {
      form.clearErrors();
      setIsCodeStep(false);
    },
  };
}
