import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Dependencies} from '../../../types/dependencies';
import type {KeyValueStorage, Unsubscribe} from '../../../types/gateways';
import {
  addSharedNotice,
  createNotice,
  EMPTY_IMPORT_STATE,
  recordAnalysis,
} from '../../Domain/Notice/importState';
import type {ImportState, Notice} from '../../Domain/Notice/importState';
import {createJsonEntry} from '../jsonStorage';
import type {RecordStore} from '../Records/recordStore';
import {createTaskQueue} from '../taskQueue';
import {analyseNotice} from './analyseNotice';
import type {ShareInbox} from './shareInbox';

/** Keeps the import screen's text and drafts in storage, and analyses queued notices. */
export interface ImportService {
  state: StoreApi<ImportState>;
  /** `state` changes at once; the promise resolves when storage has too. */
  updateState(update: (state: ImportState) => ImportState): Promise<void>;
  /** Updates the notice in the text box, creating one when the box is empty. */
  updateNotice(update: (notice: Notice) => Notice): Promise<void>;
  start(): Unsubscribe;
}

interface ImportServiceOptions {
  storage: KeyValueStorage;
  records: RecordStore;
  shareInbox: ShareInbox;
  dependencies: Dependencies;
}

export async function openImportService({
  storage,
  records,
  shareInbox,
  dependencies,
}: ImportServiceOptions): Promise<ImportService> {
  const {deviceLocale, generateId, logger, network} = dependencies;
  const entry = createJsonEntry<ImportState>(storage, 'noticeImport', logger);
  const storedState = await entry.read();
  const state = createStore(() => storedState ?? EMPTY_IMPORT_STATE);
  const enqueueWrite = createTaskQueue();
  let isRunning = false;
  let isOnline = false;
  let isAnalysing = false;

  function logFailure(error: unknown): void {
    logger.logError('Failed to store the import state', error);
  }

  function updateState(
    update: (state: ImportState) => ImportState,
  ): Promise<void> {
    state.setState(update);
    analyseNextNotice().catch(logFailure);
    return enqueueWrite(() => entry.write(state.getState()));
  }

  async function analyseNextNotice(): Promise<void> {
    const notice = state
      .getState()
      .notices.find(({phase}) => phase === 'queued');
    if (!notice || !isRunning || !isOnline || isAnalysing) {
      return;
    }
    const {timezone} = records.state.getState().profile ?? deviceLocale;
    isAnalysing = true;
    const {phase, drafts} = await analyseNotice(notice, timezone, dependencies);
    isAnalysing = false;

    // A notice that failed because the connection dropped stays queued.
    if (isRunning && (isOnline || phase !== 'unavailable')) {
      await updateState(current =>
        current.notices.includes(notice)
          ? recordAnalysis(current, {...notice, phase}, drafts)
          : current,
      );
    }
  }

  async function takeShares(): Promise<void> {
    const {shares} = shareInbox.state.getState();
    if (shares.length > 0) {
      await updateState(current => shares.reduce(addSharedNotice, current));
      await shareInbox.removeShares(shares);
    }
  }

  return {
    state,
    updateState,
    updateNotice: update =>
      updateState(({notices, drafts}) => {
        const [current = createNotice(generateId(), 'ai'), ...waiting] =
          notices;
        return {notices: [update(current), ...waiting], drafts};
      }),
    start() {
      isRunning = true;
      takeShares().catch(logFailure);
      const unsubscribeShares = shareInbox.state.subscribe(() => {
        takeShares().catch(logFailure);
      });
      const unsubscribeNetwork = network.subscribe(isConnected => {
        isOnline = isConnected;
        analyseNextNotice().catch(logFailure);
      });
      return () => {
        isRunning = false;
        unsubscribeShares();
        unsubscribeNetwork();
      };
    },
  };
}
