import type * as ko from '../ko';

export const calendar: typeof ko.calendar = {};
