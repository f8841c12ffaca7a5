import type {Campaign} from '../campaign';
import type {Timestamp} from '../dates';
import {
  getChildTimestamps,
  getLatestTimestamp,
  trimRemovedChildren,
} from '../revisions';
import {deriveStatus} from '../status';

/** The later `updatedAt` wins. The server's copy wins a tie. */
export function selectLatest<Item extends {updatedAt: Timestamp}>(
  serverCopy: Item,
  clientCopy: Item,
): Item {
  return clientCopy.updatedAt > serverCopy.updatedAt ? clientCopy : serverCopy;
}

/** Returns the ids of the children whose latest edit or removal is in `clientCopy` alone. */
function findClientWinnerIds(
  serverCopy: Campaign,
  clientCopy: Campaign,
): Set<string> {
  const serverTimestamps = getChildTimestamps(serverCopy);
  const winnerIds = new Set<string>();
  getChildTimestamps(clientCopy).forEach((timestamp, id) => {
    if (timestamp > (serverTimestamps.get(id) ?? -Infinity)) {
      winnerIds.add(id);
    }
  });
  return winnerIds;
}

/** Keeps the server's order and appends the client's additions. */
function mergeChildren<Child extends {id: string}>(
  serverChildren: Child[],
  clientChildren: Child[],
  clientWinnerIds: Set<string>,
): Child[] {
  const clientIds = new Set(clientChildren.map(child => child.id));
  const candidates = [
    ...serverChildren.filter(
      ({id}) => clientIds.has(id) || !clientWinnerIds.has(id),
    ),
    ...clientChildren.filter(({id}) => clientWinnerIds.has(id)),
  ];
  // A repeated Map key keeps its first position and its last value.
  const childrenById = new Map(candidates.map(child => [child.id, child]));
  return Array.from(childrenById.values());
}

/** Applies "the latest `updatedAt` wins" to the campaign's own fields and to each child. */
export function mergeCampaigns(
  serverCopy: Campaign,
  clientCopy: Campaign,
): Campaign {
  const clientWinnerIds = findClientWinnerIds(serverCopy, clientCopy);
  const merged: Campaign = {
    ...selectLatest(serverCopy, clientCopy),
    reviewTargets: mergeChildren(
      serverCopy.reviewTargets,
      clientCopy.reviewTargets,
      clientWinnerIds,
    ),
    payments: mergeChildren(
      serverCopy.payments,
      clientCopy.payments,
      clientWinnerIds,
    ),
    removedChildren: trimRemovedChildren(
      mergeChildren(
        serverCopy.removedChildren,
        clientCopy.removedChildren,
        clientWinnerIds,
      ),
    ),
  };

  // A deletion is stamped no earlier than any child that its device had, so a
  // later child was edited elsewhere. The purge must not discard that edit.
  const hasLaterChildEdit = getLatestTimestamp(merged) > merged.updatedAt;
  return {
    ...merged,
    status: deriveStatus(merged),
    deletedAt: hasLaterChildEdit ? null : merged.deletedAt,
  };
}
