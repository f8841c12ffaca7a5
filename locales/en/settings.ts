import type * as ko from '../ko';

export const settings: typeof ko.settings = {};
