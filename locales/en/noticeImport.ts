import type * as ko from '../ko';

export const noticeImport: typeof ko.noticeImport = {
  title: 'AI import',
  textLabel: 'Notice text',
  placeholder: 'Paste a campaign notice or sponsorship message.',
  shareTip: 'You can also tap Share → Magamkok in any other app',
  analyse: 'Analyse',
  analysing: 'Analysing',
  cleared: 'Text cleared',
  offline: 'Connect to analyse; you can still add manually.',
  tooLong:
    'Too long by {{excessLength}}. Shorten the text or paste it in parts.',
  keptLink: 'Kept as the notice link: {{url}}',
  waitingCount_one: '{{count}} more notice is waiting.',
  waitingCount_other: '{{count}} more notices are waiting.',
  showNext: 'Show the next notice',
  result: {
    truncated:
      'Only the first {{maxDraftCount}} campaigns were read. Paste the rest separately.',
    noCampaign:
      'No campaign found in this text. Paste the whole notice or add it manually.',
    linkOnly:
      "A link alone can't be read. Copy the notice text and paste it here.",
    unreadable: "Couldn't read dates; please add manually",
    quotaExceeded:
      "You've used today's {{maxAnalysisCount}} analyses. Try again tomorrow or add manually.",
    unavailable: "The server didn't answer. Your text is kept; try again.",
  },
  foundCount_one: 'Found {{count}} schedule',
  foundCount_other: 'Found {{count}} schedules',
  notSavedYet: 'Nothing is saved until you confirm',
  confirm: 'Confirm',
  update: 'Update',
  discard: 'Discard',
  discarded: 'Draft discarded',
  previousValue: 'Was: {{value}}',
  whichYear: 'The notice gives no year. Which date is right?',
  missingDeadline: 'No deadline was found. Tap Edit to add one.',
  match: {
    found: 'This looks like your open campaign “{{title}}”.',
    unchanged: '“{{title}}” already has these details.',
    choice: 'How to save',
    update: 'Apply to it',
    addNew: 'Add as new',
  },
};
