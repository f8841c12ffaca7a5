export const noticeImport = {};
