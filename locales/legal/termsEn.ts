import {MAX_DAILY_ANALYSIS_COUNT} from '../../lib/Domain/limits';
import {RETENTION_DAYS} from '../../lib/Domain/records';
import type {LegalDocument} from './legalDocument';

export const termsEn: LegalDocument = {
  title: 'Terms of use',
  introduction:
    'These terms apply between you and the publisher named on Magamkok’s store listing (“we”). You accept them by creating an account.',
  sections: [
    {
      heading: 'The service',
      paragraphs: [
        'Magamkok is a free app for keeping track of review campaigns, sponsorships, their payments and wedding preparation. We do not arrange campaigns or handle money, and are not a party to your agreements with brands or campaign sites.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You must be 14 or older and use your own email address or mobile number. Keep your password and verification codes to yourself.',
        'Whoever receives messages at your verified number can sign in to your account. Change it in Settings before you give the number up.',
      ],
    },
    {
      heading: 'Your records',
      paragraphs: [
        'What you save remains yours. You allow us to store and process it only to provide the service, as the privacy policy describes. Enter only material that you are allowed to use.',
        `When two devices change the same item, the later change can replace the earlier one. Changes that have not synced exist only on that phone and are lost if you remove the app. A deleted item can be restored for ${RETENTION_DAYS} days.`,
      ],
    },
    {
      heading: 'What to check yourself',
      paragraphs: [
        `Dates and amounts read from a notice can be wrong. Compare each draft with the notice before you confirm it. An account can analyse ${MAX_DAILY_ANALYSIS_COUNT} notices a day.`,
        'Phone settings, the network or KakaoTalk can delay or block reminders, the widget and the morning message. Meeting a deadline and disclosing a sponsorship remain your responsibility.',
        'Withholding and net amounts are estimates, not tax advice.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        'Do not use another person’s account, request codes for a number that is not yours, disrupt the service or use it to break the law. We may restrict or close an account that does.',
      ],
    },
    {
      heading: 'Changes and ending',
      paragraphs: [
        'You can delete your account in Settings at any time. Deletion cannot be undone.',
        'Maintenance or faults may interrupt the service. Before we end it or materially change these terms, we give notice in the app or on the store listing, so that you can export your records.',
      ],
    },
    {
      heading: 'Liability, law and contact',
      paragraphs: [
        'We are liable for harm that we cause intentionally or through negligence, as the law provides. Nothing here limits your rights as a consumer. The law of the Republic of Korea governs these terms.',
        'Send questions to the developer contact on the app’s store listing.',
      ],
    },
  ],
};
