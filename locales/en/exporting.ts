import type * as ko from '../ko';

export const exporting: typeof ko.exporting = {};
