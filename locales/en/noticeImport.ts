import type * as ko from '../ko';

export const noticeImport: typeof ko.noticeImport = {};
