/** Splits a record into the parts that are merged separately, by part id. */
function splitIntoParts(data) {
  const parts = new Map();
  if (!data) {
    return parts;
  }
  parts.set(data.id, {
    timestamp: data.updatedAt,
    value: data.title ?? data.displayName,
  });
  for (const child of [
    ...(data.reviewTargets ?? []),
    ...(data.payments ?? []),
  ]) {
    parts.set(child.id, {
      timestamp: child.updatedAt,
      value: child.amountKrw ?? child.postedUrl,
    });
  }
  for (const {id, deletedAt} of data.removedChildren ?? []) {
    parts.set(id, {timestamp: deletedAt, value: 'removed'});
  }
  return parts;
}

/** Logs a history's edits and purges, and judges the outcome without the merge code. */
export function createHistoryLog() {
  const edits = [];
  const purgedIds = new Set();

  const listEdits = recordId =>
    edits.filter(edit => edit.recordId === recordId);

  function isKeptOrSuperseded(edit, finalData) {
    const finalPart = splitIntoParts(finalData).get(edit.partId);
    return listEdits(edit.recordId).some(
      winner =>
        winner.partId === edit.partId &&
        winner.timestamp === finalPart?.timestamp &&
        winner.value === finalPart.value &&
        winner.timestamp >= edit.timestamp,
    );
  }

  function mayBeUndeleted(recordId) {
    const recordEdits = listEdits(recordId);
    if (purgedIds.has(recordId)) {
      return recordEdits.some(edit => !edit.wasSyncedBeforePurge);
    }
    const latest = Math.max(...recordEdits.map(edit => edit.timestamp));
    return recordEdits.some(
      edit => edit.timestamp === latest && !edit.isDeletion,
    );
  }

  return {
    logEdit(device, before, after) {
      const previousParts = splitIntoParts(before);
      splitIntoParts(after).forEach((part, partId) => {
        const previous = previousParts.get(partId);
        if (
          part.timestamp !== previous?.timestamp ||
          part.value !== previous.value
        ) {
          edits.push({
            ...part,
            partId,
            recordId: after.id,
            previousTimestamp: previous?.timestamp ?? 0,
            isDeletion: Boolean(after.deletedAt),
            unsyncedDeviceIndex: device.index,
          });
        }
      });
    },
    /** Returns the function to call when the sync that begins now has succeeded. */
    logSyncStart(device) {
      const sentEdits = edits.filter(
        edit => edit.unsyncedDeviceIndex === device.index,
      );
      return () =>
        sentEdits.forEach(edit => {
          edit.unsyncedDeviceIndex = null;
        });
    },
    logPurge(purgedData) {
      purgedIds.add(purgedData.id);
      for (const edit of listEdits(purgedData.id)) {
        edit.wasSyncedBeforePurge = edit.unsyncedDeviceIndex === null;
        edit.precedesPurgedDeletion ||= edit.timestamp <= purgedData.updatedAt;
      }
    },
    /** Edits that are not stamped later than the version that their device had. */
    listMisorderedEdits: () =>
      edits.filter(edit => edit.timestamp <= edit.previousTimestamp),
    listLostEdits: finalDataById =>
      edits.filter(edit => {
        const finalData = finalDataById.get(edit.recordId);
        const isHiddenByEarlierDeletion =
          Boolean(finalData?.deletedAt) && finalData.updatedAt < edit.timestamp;
        return (
          !edit.precedesPurgedDeletion &&
          (isHiddenByEarlierDeletion || !isKeptOrSuperseded(edit, finalData))
        );
      }),
    listWronglyRestoredRecords: finalDataById =>
      [...finalDataById.values()].filter(
        data => !data.deletedAt && !mayBeUndeleted(data.id),
      ),
  };
}
