import type {Timestamp} from '../dates';
import {parseWebUrl} from '../Input/webUrl';
import {MAX_NOTICE_LENGTH} from '../limits';
import type {DraftValues, NoticeDraft} from './noticeDraft';

export type NoticeOrigin = 'ai' | 'share';

/** `queued` waits for a connection or is being analysed; the values after it are results. */
export type NoticePhase =
  | 'editing'
  | 'queued'
  | 'analysed'
  | 'truncated'
  | 'noCampaign'
  | 'linkOnly'
  | 'unreadable'
  | 'quotaExceeded'
  | 'unavailable';

export interface Notice {
  id: string;
  text: string;
  origin: NoticeOrigin;
  phase: NoticePhase;
  /** A link that was entered alone, before the text that it refers to. */
  sourceUrl: string | null;
}

/** A pending draft. An accepted or discarded one is removed. */
export interface AiDraft {
  id: string;
  sourceText: string;
  origin: NoticeOrigin;
  proposedJson: NoticeDraft;
  createdAt: Timestamp;
}

export interface ImportState {
  /** The first notice is in the text box; the others wait behind it. */
  notices: Notice[];
  drafts: AiDraft[];
}

export const EMPTY_IMPORT_STATE: ImportState = {notices: [], drafts: []};

export function createNotice(id: string, origin: NoticeOrigin): Notice {
  return {id, text: '', origin, phase: 'editing', sourceUrl: null};
}

export function isAnalysable(text: string): boolean {
  return text.trim() !== '' && text.length <= MAX_NOTICE_LENGTH;
}

/** The server fetches no URL, so a bare link is kept and the user is asked for the text. */
export function queueNotice(notice: Notice): Notice {
  const text = notice.text.trim();
  const bareUrl = /\s/.test(text) ? null : parseWebUrl(text);
  if (bareUrl !== null) {
    return {...notice, text: '', sourceUrl: bareUrl, phase: 'linkOnly'};
  }
  return isAnalysable(notice.text) ? {...notice, phase: 'queued'} : notice;
}

/** True when dropping the notice would lose input that no draft holds. */
function hasUnreadContent(notice: Notice): boolean {
  const isBlank = notice.text.trim() === '' && notice.sourceUrl === null;
  return notice.phase !== 'analysed' && !isBlank;
}

export function hasPendingImport({notices, drafts}: ImportState): boolean {
  return drafts.length > 0 || notices.some(hasUnreadContent);
}

export function addSharedNotice(
  state: ImportState,
  {id, text}: Pick<Notice, 'id' | 'text'>,
): ImportState {
  if (state.notices.some(notice => notice.id === id)) {
    return state;
  }
  const shared = queueNotice({
    ...createNotice(id, 'share'),
    text: text.normalize('NFC'),
  });
  const waitingNotices = state.notices
    .filter(hasUnreadContent)
    .filter(
      notice =>
        notice.text !== shared.text || notice.sourceUrl !== shared.sourceUrl,
    );
  return {...state, notices: [shared, ...waitingNotices]};
}

export function removeNotice(
  state: ImportState,
  noticeId: string,
): ImportState {
  return {...state, notices: state.notices.filter(({id}) => id !== noticeId)};
}

/** Moves the next waiting notice into the text box. */
export function rotateNotices(state: ImportState): ImportState {
  const notices = [...state.notices.slice(1), ...state.notices.slice(0, 1)];
  return {...state, notices: notices.filter(hasUnreadContent)};
}

/** New drafts replace earlier drafts of the same text and leave all others. */
export function recordAnalysis(
  state: ImportState,
  analysed: Notice,
  drafts: AiDraft[],
): ImportState {
  const notices = state.notices
    .map(notice => (notice.id === analysed.id ? analysed : notice))
    .filter((notice, index) => index === 0 || hasUnreadContent(notice));
  const remainingDrafts = state.drafts.filter(
    draft => drafts.length === 0 || draft.sourceText !== analysed.text,
  );
  return {notices, drafts: [...drafts, ...remainingDrafts]};
}

/** Also clears an analysed notice from the text box once it has no draft left. */
export function removeDraft(state: ImportState, draftId: string): ImportState {
  const drafts = state.drafts.filter(draft => draft.id !== draftId);
  const notices = state.notices.filter(
    notice =>
      notice.phase !== 'analysed' ||
      drafts.some(draft => draft.sourceText === notice.text),
  );
  return {notices, drafts};
}

/** Answers the draft's question about the year with one of its two sets of values. */
export function chooseDraftValues(
  state: ImportState,
  draftId: string,
  values: DraftValues,
): ImportState {
  const proposedJson = {...values, previousYearValues: null};
  return {
    ...state,
    drafts: state.drafts.map(draft =>
      draft.id === draftId ? {...draft, proposedJson} : draft,
    ),
  };
}
