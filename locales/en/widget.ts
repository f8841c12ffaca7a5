import type * as ko from '../ko';

export const widget: typeof ko.widget = {};
