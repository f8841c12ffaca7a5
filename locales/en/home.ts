import type * as ko from '../ko';

export const home: typeof ko.home = {};
