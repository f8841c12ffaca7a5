import type {ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {usePhoneVerification} from '../../lib/Hooks/usePhoneVerification';
import {useSyncWithTimeout} from '../../lib/Hooks/useSyncWithTimeout';
import {Button} from '../Common/Button';
import {ScrollBody} from '../Common/ScrollBody';
import {Sheet} from '../Modals/Sheet';
import {PhoneVerificationFields} from './PhoneVerificationFields';

interface PhoneSheetProps {
  writePhone(phone: string): void | Promise<void>;
  onClose(): void;
}

/** Links a number to the signed-in account. */
export function PhoneSheet({
  writePhone,
  onClose,
}: PhoneSheetProps): ReactElement {
  const {t} = useLocalizer();
  const syncWithTimeout = useSyncWithTimeout();
  const verification = usePhoneVerification(async ({phone}) => {
    await writePhone(phone);
    // The number shows as verified only after a pull has returned it.
    await syncWithTimeout();
    onClose();
  });

  return (
    <Sheet title={t('account.phone.sheetTitle')} onClose={onClose}>
      <ScrollBody gap={12}>
        <PhoneVerificationFields
          verification={verification}
          phoneHint={t('account.phone.linkHint')}
        />
        <Button
          label={verification.submitLabel}
          isLoading={verification.isPending}
          onPress={verification.submitForm}
        />
      </ScrollBody>
    </Sheet>
  );
}
