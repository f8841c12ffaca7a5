import {RETENTION_DAYS} from '../../lib/Domain/records';
import type {LegalDocument} from './legalDocument';

export const privacyEn: LegalDocument = {
  title: 'Privacy policy',
  introduction:
    'Magamkok uses your information only to keep your schedules and remind you of them. The app has no advertising, analytics or tracking, and we do not sell your information. “We” means the publisher named on the app’s store listing.',
  sections: [
    {
      heading: 'What we collect, and why',
      paragraphs: [
        'To sign you in: your email address and password, or your mobile number, with an account ID and the times you signed up and last signed in. Firebase Authentication stores the password as a hash.',
        'To set the app up for you: your name, language, time zone, reminder settings and wedding settings, including a wedding date if you enter one.',
        'To back up your records and show them on your other devices: the campaigns, payments and wedding items you save, with their dates, amounts, links, addresses, contact numbers, notes and original notice text.',
        'To send the optional morning message: your verified number, the send time, when you agreed, and each message’s item lines and result.',
        'To prevent abuse and fix faults: your daily count of notice analyses; counts of code requests, filed under a keyed hash of the number, account ID or IP address; and server logs with the time, IP address, client type, errors and sometimes the account ID.',
      ],
    },
    {
      heading: 'Notices you analyse',
      paragraphs: [
        'When you tap Analyse or share a notice to the app, its text and your time zone go to our server. The server reads the text with built-in rules or, if we have connected a language model, passes only the text to that model’s server. Remove anything you do not want to send.',
        'Our server neither stores nor logs the text for the analysis, and opens no links in it. If you confirm a draft, the text is saved as part of that campaign.',
      ],
    },
    {
      heading: 'Who handles it for us',
      paragraphs: [
        'Google (Firebase and Google Cloud) runs sign-in, password reset emails, the database and our server. Records are stored in Seoul. Sign-in details and your IP address are sent over an encrypted connection to Google in the United States whenever the app signs you in. An account is not possible without this.',
        'Kakao receives your number and the text of the morning message, if you agreed to it. The text has your name and the titles, dates and tasks of the items due.',
        'Kakao, or our mail and text-message providers, receive your number and the code when you ask for a verification code.',
        'Apart from these and the model server described above, we disclose your information only when the law requires it.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `Your account, settings and records are kept until you delete them. A deleted campaign or wedding item can be restored for ${RETENTION_DAYS} days and is then erased.`,
        `The record of a morning message expires after ${RETENTION_DAYS} days, a hashed verification code after 10 minutes, and code request counts within 24 hours. Expired data is erased automatically, usually within a day. Google keeps server and sign-in logs for its standard retention periods.`,
        'Deleting your account erases your records, settings, number and sign-in details from the server. A marker with only the account ID expires two hours later; it stops a device that is still signed in from uploading again. Google can take up to 180 days to clear sign-in details from its systems and backups.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'The app keeps a copy of your records so that it works offline. Reminders, the widget and Excel files are made on the phone. Reminders and the widget show item titles to anyone who can see your screen.',
        'The only permission the app asks for is notifications. It reads the clipboard when you tap Paste. It does not read your contacts, photos, calendar or location.',
        'Signing out removes synced records, reminders, widget content and the app’s copies of exported files. Unsynced changes and notices you have not added yet stay on the phone for your next sign-in, hidden from other accounts. Deleting your account removes those too.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can view, correct and delete your records in the app, and export campaigns and payments to Excel. In Settings you can turn off the morning message, change your number, remove it if you also sign in by email, and delete your account.',
        'You can also ask us to show, correct, delete or stop using your information. Magamkok is not for children under 14.',
      ],
    },
    {
      heading: 'Security',
      paragraphs: [
        'The app talks to the server over encrypted connections, and access rules keep other users out of your records. Records are not end-to-end encrypted, because the server reads them to sync and to write the morning message.',
      ],
    },
    {
      heading: 'Contact and changes',
      paragraphs: [
        'Send privacy questions and requests to the developer contact on the app’s store listing. When this policy changes, we publish the new version in the app and on the listing.',
      ],
    },
  ],
};
