import type * as ko from '../ko';

export const wedding: typeof ko.wedding = {};
