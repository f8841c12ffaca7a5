import isEqual from 'fast-deep-equal';

/**
 * Returns the fields of `edited` that differ from `initial`. A form saves only
 * these, so it keeps changes that a sync delivered while it was open.
 */
export function pickChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in edited) {
    if (!isEqual(initial[key], edited[key])) {
      changedFields[key] = edited[key];
    }
  }
  return changedFields;
}
