import isEqual from 'fast-deep-equal';
import type {Campaign, CampaignChild, RemovedChild} from './campaign';
import {deriveReviewDeadline} from './campaignDates';
import type {Timestamp} from './dates';
import {MAX_REMOVED_CHILD_COUNT} from './limits';
import {deriveStatus} from './status';

interface Revisable {
  updatedAt: Timestamp;
}

/** Always later than `previous`, so that a wrong device clock cannot lock a record. */
function getEditTimestamp(previous: Timestamp, now: Timestamp): Timestamp {
  return Math.max(now, previous + 1);
}

/** Returns `edited` with a new `updatedAt`, or `previous` when nothing changed. */
export function reviseRecord<Item extends Revisable>(
  previous: Item,
  edited: Item,
  now: Timestamp,
): Item {
  return isEqual(previous, {...edited, updatedAt: previous.updatedAt})
    ? previous
    : {...edited, updatedAt: getEditTimestamp(previous.updatedAt, now)};
}

function reviseChildren<Child extends CampaignChild>(
  previousChildren: Child[],
  editedChildren: Child[],
  removedChildren: RemovedChild[],
  now: Timestamp,
): Child[] {
  return editedChildren.map(child => {
    const previous = previousChildren.find(({id}) => id === child.id);
    if (previous) {
      return reviseRecord(previous, child, now);
    }
    const removal = removedChildren.find(({id}) => id === child.id);
    const updatedAt = removal ? getEditTimestamp(removal.deletedAt, now) : now;
    return {...child, updatedAt};
  });
}

function listChildren(campaign: Campaign): CampaignChild[] {
  return [...campaign.reviewTargets, ...campaign.payments];
}

/** Maps each child's id to the time of its latest edit or of its removal. */
export function getChildTimestamps(campaign: Campaign): Map<string, Timestamp> {
  const timestamps = new Map<string, Timestamp>();
  for (const {id, deletedAt} of campaign.removedChildren) {
    timestamps.set(id, deletedAt);
  }
  for (const {id, updatedAt} of listChildren(campaign)) {
    timestamps.set(id, updatedAt);
  }
  return timestamps;
}

/** Returns the time of the latest change to the campaign's own fields or to a child. */
export function getLatestTimestamp(campaign: Campaign): Timestamp {
  return Math.max(campaign.updatedAt, ...getChildTimestamps(campaign).values());
}

/** Drops the oldest removals beyond `MAX_REMOVED_CHILD_COUNT`. */
export function trimRemovedChildren(removals: RemovedChild[]): RemovedChild[] {
  if (removals.length <= MAX_REMOVED_CHILD_COUNT) {
    return removals;
  }
  return [...removals]
    .sort(
      (left, right) =>
        left.deletedAt - right.deletedAt || (left.id < right.id ? -1 : 1),
    )
    .slice(-MAX_REMOVED_CHILD_COUNT);
}

function listRemovedChildren(
  previous: Campaign,
  edited: Campaign,
  now: Timestamp,
): RemovedChild[] {
  const remainingIds = new Set(listChildren(edited).map(child => child.id));
  const candidates = [
    ...previous.removedChildren,
    ...listChildren(previous).map(({id, updatedAt}) => ({
      id,
      deletedAt: getEditTimestamp(updatedAt, now),
    })),
  ];
  return trimRemovedChildren(
    candidates.filter(({id}) => !remainingIds.has(id)),
  );
}

/**
 * Turns an edited copy of `previous` into the record to store: derives the
 * deadline and status, and stamps only the parts that changed.
 */
export function reviseCampaign(
  previous: Campaign,
  edited: Campaign,
  now: Timestamp,
): Campaign {
  const {status, reviewTargets, payments, removedChildren} = previous;
  const withEditedOwnFields: Campaign = {
    ...edited,
    reviewDeadline: deriveReviewDeadline(edited),
    status,
    reviewTargets,
    payments,
    removedChildren,
  };
  const revised: Campaign = {
    ...reviseRecord(previous, withEditedOwnFields, now),
    reviewTargets: reviseChildren(
      reviewTargets,
      edited.reviewTargets,
      removedChildren,
      now,
    ),
    payments: reviseChildren(payments, edited.payments, removedChildren, now),
    removedChildren: listRemovedChildren(previous, edited, now),
  };
  return {
    ...revised,
    status: deriveStatus(revised),
    // `mergeCampaigns` restores a deleted campaign that has a later child.
    updatedAt:
      revised.deletedAt === null
        ? revised.updatedAt
        : getLatestTimestamp(revised),
  };
}
