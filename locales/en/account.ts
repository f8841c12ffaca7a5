import type * as ko from '../ko';

export const account: typeof ko.account = {
  appName: 'Magamkok',
  tagline: 'Never miss a review deadline.',
  legalNotice: "By continuing, you confirm that you're 14 or older and accept:",
  method: {
    email: 'Email',
    phone: 'Phone',
  },
  name: {
    label: 'Name',
    placeholder: 'Your name or blog nickname',
    edit: 'Change name',
  },
  email: {
    label: 'Email address',
    password: 'Password',
    passwordRequired: 'Enter your password.',
    passwordRule: 'Use at least {{minLength}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    signUp: 'Create account',
    showSignUp: 'Sign up',
    showSignIn: 'I already have an account',
  },
  reset: {
    open: 'Forgot password?',
    title: 'Reset password',
    intro: "We'll email you a link to choose a new password.",
    send: 'Send reset link',
    sentTitle: 'Check your inbox',
    sentMessage:
      "If this address has an account, a link is on its way. Look in spam if you don't see it.",
    retry: "I didn't get an email",
    back: 'Return to sign-in',
  },
  phone: {
    label: 'Mobile number',
    signInHint: "A number that's new to Magamkok gets a new account.",
    linkHint: 'A verified number can get the morning message and sign you in.',
    sheetTitle: 'Verify your number',
    send: 'Send code',
    code: 'Verification code',
    codePlaceholder: '{{digitCount}} digits',
    codeHint: 'Sent to {{phone}}. Enter it within {{minuteCount}} minutes.',
    incompleteCode: 'Enter the {{digitCount}}-digit code.',
    verify: 'Verify',
    resend: 'Resend code',
    resendIn: 'Resend in {{secondCount}}s',
    change: 'Change number',
    add: 'Add a number',
    remove: 'Remove number',
    removing: 'Removing number',
    removeTitle: 'Remove your number?',
    removeMessage:
      "The morning message stops, and you'll sign in with your email only.",
    removeConfirm: 'Remove',
  },
  error: {
    accountDeleted: 'This account has been deleted.',
    codeExpired: 'That code has expired. Ask for a new one.',
    emailInUse: 'This email already has an account. Sign in instead.',
    invalidCredentials: "That email or password isn't right.",
    invalidEmail: 'Enter an email address, such as name@example.com.',
    invalidPhone:
      'Enter a mobile number. Outside Korea, start with + and the country code.',
    invalidRequest:
      "That request wasn't accepted. Update the app and try again.",
    onlySignInMethod:
      "This number is your only way to sign in, so it can't be removed. You can change it instead.",
    phoneInUse:
      'Another account uses this number. Change the number, or sign out and sign in with it.',
    quotaExceeded: "You've reached today's limit. Try again tomorrow.",
    rateLimited:
      'Too many requests. Try again in a few minutes, or tomorrow if this continues.',
    tooManyAttempts: 'Too many wrong tries. Ask for a new code.',
    unauthenticated: 'Your sign-in has expired. Please sign in again.',
    unavailable:
      "Couldn't reach the server. Check your connection and try again.",
    weakPassword: 'That password is too easy to guess. Choose a stronger one.',
    wrongCode: "That code isn't right. Use the latest one you received.",
  },
  restore: {
    loading: {
      title: 'Loading your account',
      message: "Any schedules you've saved are on their way to this phone.",
    },
    offline: {
      title: "You're offline",
      message:
        'The first load needs a connection. It continues as soon as you have one.',
    },
    failed: {
      title: "Couldn't load your account",
      message:
        "Your schedules are safe. Check your connection and your phone's storage.",
    },
    progress: '{{receivedCount}} of {{totalCount}}',
  },
  onboarding: {
    title: 'Welcome!',
    intro: 'A name is all you need. You can change everything in Settings.',
    wedding: 'For engaged couples',
    digest: 'Morning message (optional)',
    consent: 'I agree to receive the morning message',
    exampleName: 'Hello',
    start: 'Get started',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your schedules stay in your account. Reminders and the widget on this phone stop until you sign in again.',
    unsynced_one:
      "{{count}} change hasn't synced yet. It stays on this phone and syncs the next time you sign in here.",
    unsynced_other:
      "{{count}} changes haven't synced yet. They stay on this phone and sync the next time you sign in here.",
    failed: "Couldn't sign out. Please try again.",
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your campaigns, earnings, wedding checklist and phone number will be removed from the server and this phone. This can't be undone, so export any records you need first.",
    confirm: 'Delete forever',
    done: 'Your account has been deleted.',
    failed:
      "Couldn't finish deleting your account. Check your connection and try again.",
  },
};
