import type * as ko from '../ko';

export const earnings: typeof ko.earnings = {};
