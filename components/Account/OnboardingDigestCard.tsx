import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import type {OnboardingAnswers} from '../../lib/Domain/Account/onboarding';
import {formatMobileNumber} from '../../lib/Domain/Input/phone';
import {useAccountStatus} from '../../lib/Hooks/useAccountStatus';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Card} from '../Common/Card';
import {Checkbox} from '../Form/Checkbox';
import {DigestConsentText} from '../Settings/DigestConsentText';
import {SendTimeRow} from '../Settings/SendTimeRow';
import {SettingRow} from '../Settings/SettingRow';
import {PhoneSheet} from './PhoneSheet';

/** The number, consent and send time in the onboarding form. Consent needs a verified number. */
export function OnboardingDigestCard(): ReactElement {
  const {t} = useLocalizer();
  const {phone} = useAccountStatus();
  const {control, setValue} = useFormContext<OnboardingAnswers>();
  const [alimtalkOptIn, summaryTime] = useWatch({
    control,
    name: ['alimtalkOptIn', 'summaryTime'],
  });
  const [sheetTrigger, setSheetTrigger] = useState<'row' | 'consent' | null>(
    null,
  );

  function changeConsent(isChecked: boolean): void {
    if (phone === null) {
      setSheetTrigger('consent');
    } else {
      setValue('alimtalkOptIn', isChecked);
    }
  }

  function applyPendingConsent(): void {
    if (sheetTrigger === 'consent') {
      setValue('alimtalkOptIn', true);
    }
  }

  return (
    <Card>
      <SettingRow
        icon={faMobileScreen}
        title={t('account.phone.label')}
        value={phone ? formatMobileNumber(phone) : t('account.phone.add')}
        onPress={() => setSheetTrigger('row')}
      />
      <SendTimeRow
        time={summaryTime}
        onChange={time => setValue('summaryTime', time)}
      />
      <Checkbox
        label={t('account.onboarding.consent')}
        isChecked={alimtalkOptIn}
        onChange={changeConsent}
      />
      <DigestConsentText />
      {sheetTrigger && (
        <PhoneSheet
          onVerified={applyPendingConsent}
          onClose={() => setSheetTrigger(null)}
        />
      )}
    </Card>
  );
}
