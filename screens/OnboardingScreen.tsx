import {arktypeResolver} from '@hookform/resolvers/arktype';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {DisplayNameField} from '../components/Account/DisplayNameField';
import {OnboardingDigestCard} from '../components/Account/OnboardingDigestCard';
import {SignOutButton} from '../components/Account/SignOutButton';
import {AppText} from '../components/Common/AppText';
import {Button} from '../components/Common/Button';
import {Card} from '../components/Common/Card';
import {Screen} from '../components/Common/Screen';
import {ScrollBody} from '../components/Common/ScrollBody';
import {SectionHeader} from '../components/Common/SectionHeader';
import {DigestPreview} from '../components/Settings/DigestPreview';
import {WeddingSwitch} from '../components/Settings/WeddingSwitch';
import {
  applyOnboardingAnswers,
  DEFAULT_ONBOARDING_ANSWERS,
} from '../lib/Domain/Account/onboarding';
import type {OnboardingAnswers} from '../lib/Domain/Account/onboarding';
import {MAX_NAME_LENGTH} from '../lib/Domain/limits';
import {profileSchema} from '../lib/Domain/profile';
import {defineRequiredText} from '../lib/Helpers/formFields';
import {useDependencies} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useSave} from '../lib/Hooks/useSave';
import {useSession} from '../lib/Hooks/useSession';

export function OnboardingScreen(): ReactElement {
  const {clock} = useDependencies();
  const {editor} = useSession();
  const {t} = useLocalizer();
  const save = useSave();
  const schema = useMemo(
    () =>
      profileSchema
        .pick('alimtalkOptIn', 'summaryTime', 'weddingEnabled')
        .merge({displayName: defineRequiredText(t, MAX_NAME_LENGTH)}),
    [t],
  );
  const form = useForm<OnboardingAnswers>({
    defaultValues: DEFAULT_ONBOARDING_ANSWERS,
    resolver: arktypeResolver(schema),
  });
  const [displayName, weddingEnabled] = useWatch({
    control: form.control,
    name: ['displayName', 'weddingEnabled'],
  });

  const submitForm = form.handleSubmit(async answers => {
    await save(
      editor.updateProfile(profile =>
        applyOnboardingAnswers(profile, answers, clock.getNow()),
      ),
    );
  });

  return (
    <Screen
      footer={
        <Button
          label={t('account.onboarding.start')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <FormProvider {...form}>
        <ScrollBody gap={12}>
          <View style={styles.intro}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
              {t('account.onboarding.title')}
            </AppText>
            <AppText color="secondaryText">
              {t('account.onboarding.intro')}
            </AppText>
          </View>
          <DisplayNameField />
          <Card>
            <WeddingSwitch
              description={t('account.onboarding.wedding')}
              isOn={weddingEnabled}
              onChange={isOn => form.setValue('weddingEnabled', isOn)}
            />
          </Card>
          <View>
            <SectionHeader title={t('account.onboarding.digest')} />
            <OnboardingDigestCard />
            <DigestPreview
              displayName={
                displayName.trim() || t('account.onboarding.exampleName')
              }
            />
          </View>
          <SignOutButton variant="text" />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {gap: 4, paddingBottom: 4, paddingTop: 24},
});
