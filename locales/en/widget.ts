import type * as ko from '../ko';

export const widget: typeof ko.widget = {
  remainder: 'and {{remainderCount}} more',
  outdated: 'Open the app to refresh your schedule.',
  signedOut: "Sign in to see what's due today.",
};
