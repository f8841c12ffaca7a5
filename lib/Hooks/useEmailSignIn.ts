import {arktypeResolver} from '@hookform/resolvers/arktype';
import {type} from 'arktype';
import {useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {defineEmailField, definePasswordField} from '../Helpers/accountFields';
import {useDependencies} from './useAppServices';
import {useLocalizer} from './useLocalizer';
import {useServerRequest} from './useServerRequest';

interface Credentials {
  email: string;
  password: string;
}

export interface EmailSignIn {
  form: UseFormReturn<Credentials>;
  isSignUp: boolean;
  isPending: boolean;
  submitLabel: string;
  submitForm(): Promise<void>;
  toggleSignUp(): void;
}

export function useEmailSignIn(): EmailSignIn {
  const {auth} = useDependencies();
  const {t} = useLocalizer();
  const [isSignUp, setIsSignUp] = useState(false);
  const schema = useMemo(
    () =>
      type({
        email: defineEmailField(t),
        password: definePasswordField(t, isSignUp),
      }),
    [isSignUp, t],
  );
  const form = useForm<Credentials>({
    defaultValues: {email: '', password: ''},
    resolver: arktypeResolver(schema),
  });
  const {isPending, sendRequest} = useServerRequest(form, {
    emailInUse: 'email',
    invalidCredentials: 'password',
    invalidEmail: 'email',
    weakPassword: 'password',
  });

  return {
    form,
    isSignUp,
    isPending,
    submitLabel: t(isSignUp ? 'account.email.signUp' : 'account.email.signIn'),
    submitForm: form.handleSubmit(({email, password}) =>
      sendRequest(() =>
        isSignUp
          ? auth.signUpWithEmail(email, password)
          : auth.signInWithEmail(email, password),
      ),
    ),
    toggleSignUp() {
      form.clearErrors();
      setIsSignUp(!isSignUp);
    },
  };
}
