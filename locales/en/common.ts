import type * as ko from '../ko';

export const common: typeof ko.common = {
  tab: {
    Home: 'Home',
    Calendar: 'Calendar',
    Campaigns: 'Campaigns',
    Earnings: 'Earnings',
    Wedding: 'Wedding',
  },
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  loading: 'Loading',
  ok: 'OK',
  paste: 'Paste',
  restore: 'Restore',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  amountPlaceholder: 'Amount in won',
  clearField: 'Clear {{label}}',
  pick: {
    date: 'Choose a date',
    time: 'Choose a time',
  },
  offline: "You're offline. Changes will sync when you reconnect.",
  saveFailed: "Couldn't save. Check your phone's storage and try again.",
  syncFailed: "Couldn't sync. Your changes are safe on this phone.",
  discard: {
    title: 'Leave without saving?',
    message: 'What you entered will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
  fieldError: {
    required: 'This field is required.',
    tooLong: 'Use at most {{maxLength}} characters; this has {{length}}.',
    invalidAmount: 'Enter a whole amount of 0 won or more, such as 50,000.',
    amountTooLarge: 'The amount can be at most 10 billion won.',
    invalidUrl: 'Enter a web link, such as blog.naver.com/…',
  },
  recovery: {
    title: 'Something went wrong',
    renderFailed:
      "This screen couldn't be shown. Everything you saved is still there.",
    storageFailed:
      "Your schedules couldn't be opened. Check your phone's storage.",
    formatUnsupported:
      'Your schedules were saved by a newer version. Please update the app.',
  },
  clear: 'Clear',
};
