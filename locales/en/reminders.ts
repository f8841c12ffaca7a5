import type * as ko from '../ko';

export const reminders: typeof ko.reminders = {};
