import type * as ko from '../ko';

export const common: typeof ko.common = {};
