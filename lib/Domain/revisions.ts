import isEqual from 'fast-deep-equal';
import type {Campaign, CampaignChild, RemovedChild} from './campaign';
import {deriveReviewDeadline} from './campaignDates';
import type {Timestamp} from './dates';
import {deriveStatus} from './status';

interface Revisable {
  updatedAt: Timestamp;
}

/** Always later than `previous`, so that a wrong device clock cannot lock a record. */
function getEditTimestamp(previous: Revisable, now: Timestamp): Timestamp {
  return Math.max(now, previous.updatedAt + 1);
}

/** Returns `edited` with a new `updatedAt`, or `previous` when nothing changed. */
export function reviseRecord<Item extends Revisable>(
  previous: Item,
  edited: Item,
  now: Timestamp,
): Item {
  return isEqual(previous, {...edited, updatedAt: previous.updatedAt})
    ? previous
    : {...edited, updatedAt: getEditTimestamp(previous, now)};
}

function reviseChildren<Child extends CampaignChild>(
  previousChildren: Child[],
  editedChildren: Child[],
  now: Timestamp,
): Child[] {
  return editedChildren.map(child => {
    const previous = previousChildren.find(({id}) => id === child.id);
    return previous
      ? reviseRecord(previous, child, now)
      : {...child, updatedAt: now};
  });
}

export function listChildren(campaign: Campaign): CampaignChild[] {
  return [...campaign.reviewTargets, ...campaign.payments];
}

function listRemovedChildren(
  previous: Campaign,
  edited: Campaign,
  now: Timestamp,
): RemovedChild[] {
  const remainingIds = new Set(listChildren(edited).map(child => child.id));
  return listChildren(previous)
    .filter(child => !remainingIds.has(child.id))
    .map(child => ({id: child.id, deletedAt: getEditTimestamp(child, now)}));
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
    reviewTargets: reviseChildren(reviewTargets, edited.reviewTargets, now),
    payments: reviseChildren(payments, edited.payments, now),
    removedChildren: [
      ...removedChildren,
      ...listRemovedChildren(previous, edited, now),
    ],
  };
  return {...revised, status: deriveStatus(revised)};
}
