import type {ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {usePhoneVerification} from '../../lib/Hooks/usePhoneVerification';
import {useSession} from '../../lib/Hooks/useSession';
import {Button} from '../Common/Button';
import {ScrollBody} from '../Common/ScrollBody';
import {Sheet} from '../Modals/Sheet';
import {PhoneVerificationFields} from './PhoneVerificationFields';

interface PhoneSheetProps {
  onVerified?(): void;
  onClose(): void;
}

/** Links a number to the signed-in account. */
export function PhoneSheet({
  onVerified,
  onClose,
}: PhoneSheetProps): ReactElement {
  const {t} = useLocalizer();
  const {sync} = useSession();
  const verification = usePhoneVerification(async ({phone}) => {
    await sync.setAccountPhone(phone);
    onVerified?.();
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
