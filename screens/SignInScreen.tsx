import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BrandHeader} from '../components/Account/BrandHeader';
import {EmailSignInFields} from '../components/Account/EmailSignInFields';
import {LegalLinks} from '../components/Account/LegalLinks';
import {PhoneVerificationFields} from '../components/Account/PhoneVerificationFields';
import {SignInMethodTabs} from '../components/Account/SignInMethodTabs';
import type {SignInMethod} from '../components/Account/SignInMethodTabs';
import {Button} from '../components/Common/Button';
import {Screen} from '../components/Common/Screen';
import {ScrollBody} from '../components/Common/ScrollBody';
import {useDependencies} from '../lib/Hooks/useAppServices';
import {useEmailSignIn} from '../lib/Hooks/useEmailSignIn';
import {useIsKeyboardVisible} from '../lib/Hooks/useIsKeyboardVisible';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {usePhoneVerification} from '../lib/Hooks/usePhoneVerification';
import {SCREEN_MARGIN} from '../styles/theme';

export function SignInScreen(): ReactElement {
  const {auth} = useDependencies();
  const {t} = useLocalizer();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [method, setMethod] = useState<SignInMethod>('email');
  const emailSignIn = useEmailSignIn();
  const phoneVerification = usePhoneVerification(({customToken}) =>
    auth.signInWithCustomToken(customToken),
  );
  const {isPending, submitLabel, submitForm} =
    method === 'email' ? emailSignIn : phoneVerification;

  return (
    <Screen
      footer={
        <Button
          label={submitLabel}
          isLoading={isPending}
          onPress={submitForm}
        />
      }>
      <ScrollBody contentContainerStyle={styles.content}>
        {!isKeyboardVisible && <BrandHeader />}
        <SignInMethodTabs
          value={method}
          isDisabled={isPending}
          onChange={setMethod}
        />
        {method === 'email' ? (
          <EmailSignInFields signIn={emailSignIn} />
        ) : (
          <PhoneVerificationFields
            verification={phoneVerification}
            phoneHint={t('account.phone.signInHint')}
          />
        )}
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
  },
});
