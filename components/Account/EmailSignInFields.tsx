import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {MIN_PASSWORD_LENGTH} from '../../lib/Domain/Account/credentials';
import type {EmailSignIn} from '../../lib/Hooks/useEmailSignIn';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {IconButton} from '../Common/IconButton';
import {FormTextField} from '../Form/TextField';
import {EmailField} from './EmailField';
import {LinkButton, LinkRow} from './LinkRow';
import {RequestErrorBanner} from './RequestErrorBanner';

interface EmailSignInFieldsProps {
  signIn: EmailSignIn;
}

export function EmailSignInFields({
  signIn: {form, isSignUp, submitForm, toggleSignUp},
}: EmailSignInFieldsProps): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordRule = t('account.email.passwordRule', {
    minLength: MIN_PASSWORD_LENGTH,
  });
  const visibilityAction = isPasswordVisible ? 'hidePassword' : 'showPassword';

  function openPasswordReset(): void {
    navigation.navigate('PasswordReset', {email: form.getValues('email')});
  }

  return (
    <FormProvider {...form}>
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        name="password"
        label={t('account.email.password')}
        hint={isSignUp ? passwordRule : null}
        autoCapitalize="none"
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        autoCorrect={false}
        enterKeyHint="go"
        secureTextEntry={!isPasswordVisible}
        onSubmitEditing={() => submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? faEyeSlash : faEye}
            label={t(`account.email.${visibilityAction}`)}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <RequestErrorBanner />
      <LinkRow>
        {!isSignUp && (
          <LinkButton
            label={t('account.reset.open')}
            onPress={openPasswordReset}
          />
        )}
        <LinkButton
          label={t(`account.email.${isSignUp ? 'showSignIn' : 'showSignUp'}`)}
          onPress={toggleSignUp}
        />
      </LinkRow>
    </FormProvider>
  );
}
