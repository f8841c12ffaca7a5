import type {Campaign, CampaignChild} from './campaign';
import {pickChangedFields} from './changedFields';

interface Versions<Value> {
  /** The version that the edit started from. */
  base: Value;
  edited: Value;
  /** The stored version, which a sync may have changed since `base`. */
  latest: Value;
}

function rebaseChildren<Child extends CampaignChild>({
  base,
  edited,
  latest,
}: Versions<Child[]>): Child[] {
  const findById = (children: Child[], id: string): Child | undefined =>
    children.find(child => child.id === id);

  const keptChildren = latest.flatMap(child => {
    const baseChild = findById(base, child.id);
    const editedChild = findById(edited, child.id);
    if (!baseChild) {
      return [child];
    }
    return editedChild
      ? [{...child, ...pickChangedFields(baseChild, editedChild)}]
      : [];
  });
  const addedChildren = edited.filter(
    ({id}) => !findById(base, id) && !findById(latest, id),
  );
  return [...keptChildren, ...addedChildren];
}

/** Applies to `latest` only what changed between `base` and `edited`. */
export function rebaseCampaign({
  base,
  edited,
  latest,
}: Versions<Campaign>): Campaign {
  return {
    ...latest,
    ...pickChangedFields(base, edited),
    reviewTargets: rebaseChildren({
      base: base.reviewTargets,
      edited: edited.reviewTargets,
      latest: latest.reviewTargets,
    }),
    payments: rebaseChildren({
      base: base.payments,
      edited: edited.payments,
      latest: latest.payments,
    }),
  };
}
