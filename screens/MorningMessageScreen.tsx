import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {PhoneSheet} from '../components/Account/PhoneSheet';
import {Banner} from '../components/Common/Banner';
import {Card} from '../components/Common/Card';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {SwitchRow} from '../components/Form/SwitchRow';
import {DigestConsentText} from '../components/Settings/DigestConsentText';
import {DigestPreview} from '../components/Settings/DigestPreview';
import {LastDigestRow} from '../components/Settings/LastDigestRow';
import {PhoneRow} from '../components/Settings/PhoneRow';
import {SendTimeRow} from '../components/Settings/SendTimeRow';
import {
  getDigestSubscription,
  setDigestConsent,
} from '../lib/Domain/Account/digestSubscription';
import {useAccountStatus} from '../lib/Hooks/useAccountStatus';
import {useDependencies} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useAgendaSource, useProfile} from '../lib/Hooks/useRecords';
import {useSave} from '../lib/Hooks/useSave';
import {useSaveProfile} from '../lib/Hooks/useSaveProfile';
import {useSession} from '../lib/Hooks/useSession';

export function MorningMessageScreen(): ReactElement {
  const {clock} = useDependencies();
  const {editor} = useSession();
  const {t} = useLocalizer();
  const account = useAccountStatus();
  const profile = useProfile();
  const source = useAgendaSource();
  const save = useSave();
  const saveProfile = useSaveProfile();
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);

  async function saveConsent(isOptedIn: boolean): Promise<void> {
    const consentedAt = isOptedIn ? clock.getNow() : null;
    const isSaved = await save(
      editor.updateProfile(current => setDigestConsent(current, consentedAt)),
    );
    if (isSaved && isOptedIn && account.phone === null) {
      setIsPhoneSheetOpen(true);
    }
  }

  return (
    <Screen header={<StackHeader title={t('settings.digest.title')} />}>
      <ScrollBody gap={12}>
        <Card>
          <SwitchRow
            icon={faComment}
            tone="primary"
            label={t('settings.digest.receive')}
            isOn={profile.alimtalkOptIn}
            onChange={saveConsent}
          />
          <DigestConsentText />
        </Card>
        {getDigestSubscription(profile, account) === 'needsPhone' && (
          <Banner tone="warning" message={t('settings.digest.needsPhone')} />
        )}
        <Card>
          <PhoneRow onPress={() => setIsPhoneSheetOpen(true)} />
          <SendTimeRow
            time={profile.summaryTime}
            onChange={summaryTime => saveProfile({summaryTime})}
          />
          <LastDigestRow result={account.lastDigest} />
        </Card>
        <DigestPreview displayName={profile.displayName} source={source} />
      </ScrollBody>
      {isPhoneSheetOpen && (
        <PhoneSheet onClose={() => setIsPhoneSheetOpen(false)} />
      )}
    </Screen>
  );
}
