import type * as ko from '../ko';

export const digest: typeof ko.digest = {};
