import type {Dependencies} from '../../../types/dependencies';
import type {KeyValueStorage} from '../../../types/gateways';
import type {AuthUser} from '../../../types/server';
import {createCoalescedTask} from '../coalescedTask';
import {openImportService} from '../NoticeImport/importService';
import type {ImportService} from '../NoticeImport/importService';
import type {ShareInbox} from '../NoticeImport/shareInbox';
import {createRecordEditor} from '../Records/recordEditor';
import type {RecordEditor} from '../Records/recordEditor';
import {toAgendaSource} from '../Records/recordState';
import {openRecordStore} from '../Records/recordStore';
import type {RecordStore} from '../Records/recordStore';
import {createReminderService} from '../Reminders/reminderService';
import type {ReminderService} from '../Reminders/reminderService';
import {createSyncService} from '../Sync/syncService';
import type {SyncService} from '../Sync/syncService';
import {buildWidgetSnapshot} from '../Widget/widgetSnapshot';

/** The data and running services of one signed-in user. */
export interface Session {
  user: AuthUser;
  records: RecordStore;
  editor: RecordEditor;
  imports: ImportService;
  reminders: ReminderService;
  sync: SyncService;
  close(): Promise<void>;
}

interface SessionOptions {
  user: AuthUser;
  storage: KeyValueStorage;
  shareInbox: ShareInbox;
  dependencies: Dependencies;
  onAccountDeleted(): void;
}

export async function openSession({
  user,
  storage,
  shareInbox,
  dependencies,
  onAccountDeleted,
}: SessionOptions): Promise<Session> {
  const {clock, lifecycle, logger, widget} = dependencies;
  const records = await openRecordStore(storage, logger);
  const serviceOptions = {storage, records, dependencies};
  const sync = await createSyncService({...serviceOptions, onAccountDeleted});
  const imports = await openImportService({...serviceOptions, shareInbox});
  const reminders = createReminderService(storage, records, dependencies);

  async function publishWidgetSnapshot(): Promise<void> {
    const state = records.state.getState();
    if (state.profile) {
      const source = toAgendaSource(state);
      await widget.publishSnapshot(
        buildWidgetSnapshot(source, state.profile, clock.getNow()),
      );
    }
  }

  const widgetTask = createCoalescedTask(publishWidgetSnapshot, error =>
    logger.logError('Failed to publish the widget snapshot', error),
  );

  function refreshRemindersAndWidget(): void {
    reminders.reschedule();
    widgetTask.schedule();
  }

  const subscriptions = [
    records.state.subscribe(refreshRemindersAndWidget),
    lifecycle.onForeground(refreshRemindersAndWidget),
    imports.start(),
  ];
  refreshRemindersAndWidget();
  sync.start();

  return {
    user,
    records,
    editor: createRecordEditor(user.id, records, dependencies),
    imports,
    reminders,
    sync,
    async close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      await Promise.all([sync.stop(), reminders.stop(), widgetTask.stop()]);
    },
  };
}
