import type {ReactElement} from 'react';
import {useSession} from '../../lib/Hooks/useSession';
import {PhoneSheet} from '../Account/PhoneSheet';

interface ProfilePhoneSheetProps {
  onClose(): void;
}

/** The profile keeps its current number until the new one is verified. */
export function ProfilePhoneSheet({
  onClose,
}: ProfilePhoneSheetProps): ReactElement {
  const {editor} = useSession();
  return (
    <PhoneSheet
      writePhone={phone =>
        editor.updateProfile(profile => ({...profile, phone}))
      }
      onClose={onClose}
    />
  );
}
