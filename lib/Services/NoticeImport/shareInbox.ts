import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Dependencies} from '../../../types/dependencies';
import type {KeyValueStorage} from '../../../types/gateways';
import {createJsonEntry} from '../jsonStorage';
import {createTaskQueue} from '../taskQueue';

export interface SharedText {
  id: string;
  text: string;
}

/** Holds shared texts on the device until a signed-in user takes them. */
export interface ShareInbox {
  state: StoreApi<{shares: SharedText[]}>;
  loadShares(): Promise<void>;
  addShare(text: string): Promise<void>;
  removeShares(shares: SharedText[]): Promise<void>;
}

export function createShareInbox(
  deviceStorage: KeyValueStorage,
  {generateId, logger}: Pick<Dependencies, 'generateId' | 'logger'>,
): ShareInbox {
  const entry = createJsonEntry<SharedText[]>(deviceStorage, 'shares', logger);
  const state = createStore<{shares: SharedText[]}>(() => ({shares: []}));
  const enqueue = createTaskQueue();

  // Memory changes first, so that a failed write does not drop the text.
  function updateShares(
    update: (shares: SharedText[]) => SharedText[],
  ): Promise<void> {
    return enqueue(() => {
      const shares = update(state.getState().shares);
      state.setState({shares});
      return entry.write(shares);
    });
  }

  return {
    state,
    loadShares: () =>
      enqueue(async () => state.setState({shares: (await entry.read()) ?? []})),
    addShare: text =>
      updateShares(shares => [...shares, {id: generateId(), text}]),
    removeShares: removed =>
      updateShares(shares => shares.filter(share => !removed.includes(share))),
  };
}
