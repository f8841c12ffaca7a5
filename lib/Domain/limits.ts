export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 60;
export const MAX_LINE_LENGTH = 300;
export const MAX_URL_LENGTH = 2000;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_NOTICE_LENGTH = 8000;

export const MAX_AMOUNT_KRW = 10_000_000_000;
export const MAX_DEADLINE_OFFSET_DAYS = 365;
export const MAX_REMINDER_LEAD_DAYS = 3;

export const MAX_KEYWORD_COUNT = 50;
export const MAX_MISSION_COUNT = 50;
/** Review targets, or payments, that the form lets one campaign have. */
export const MAX_EDITABLE_CHILD_COUNT = 20;
/** Higher than the form's limit because a merge unites the children of several devices. */
export const MAX_STORED_CHILD_COUNT = 100;
export const MAX_REMOVED_CHILD_COUNT = 1000;

export const MAX_DRAFT_COUNT = 10;
export const MAX_DAILY_ANALYSIS_COUNT = 100;
