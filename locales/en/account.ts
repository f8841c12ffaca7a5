import type * as ko from '../ko';

export const account: typeof ko.account = {};
