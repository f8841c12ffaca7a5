import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import {getTranslator} from '../../../locales';
import type {Dependencies} from '../../../types/dependencies';
import type {
  KeyValueStorage,
  NotificationPermission,
} from '../../../types/gateways';
import {buildAgenda, isOpenDeadline} from '../../Domain/agenda';
import type {AgendaItem} from '../../Domain/agendaItems';
import {getZonedDate, MAX_DATE} from '../../Domain/dates';
import type {Timestamp} from '../../Domain/dates';
import type {Profile} from '../../Domain/profile';
import {planReminders} from '../../Domain/reminderPlan';
import {createCoalescedTask} from '../coalescedTask';
import {createJsonEntry} from '../jsonStorage';
import {toAgendaSource} from '../Records/recordState';
import type {RecordStore} from '../Records/recordStore';
import {buildReminder} from './buildReminder';

export interface ReminderState {
  /** `null` until the first check. */
  permission: NotificationPermission | null;
  hasFailed: boolean;
}

export interface ReminderService {
  state: StoreApi<ReminderState>;
  /** Checks the permission and replaces the pending reminders. */
  reschedule(): void;
  stop(): Promise<void>;
}

/** When each deadline's reminder fires or fired, by agenda item key. */
type FireTimes = Record<string, Timestamp>;

export const REMINDER_FIRE_TIMES_KEY = 'reminderFireTimes';

export function createReminderService(
  storage: KeyValueStorage,
  records: RecordStore,
  dependencies: Pick<Dependencies, 'clock' | 'logger' | 'notifications'>,
): ReminderService {
  const {clock, logger, notifications} = dependencies;
  const state = createStore<ReminderState>(() => ({
    permission: null,
    hasFailed: false,
  }));
  const fireTimesEntry = createJsonEntry<FireTimes>(
    storage,
    REMINDER_FIRE_TIMES_KEY,
    logger,
  );
  let hasRequestedPermission = false;

  async function resolvePermission(
    hasDeadline: boolean,
  ): Promise<NotificationPermission> {
    const permission = await notifications.getPermission();
    if (
      permission !== 'undetermined' ||
      !hasDeadline ||
      hasRequestedPermission
    ) {
      return permission;
    }
    hasRequestedPermission = true;
    return notifications.requestPermission();
  }

  async function scheduleReminders(
    profile: Profile,
    deadlines: AgendaItem[],
    isPermitted: boolean,
  ): Promise<void> {
    const now = clock.getNow();
    const storedTimes = (await fireTimesEntry.read()) ?? {};
    const remindedKeys = new Set(
      deadlines.map(({key}) => key).filter(key => storedTimes[key] <= now),
    );
    const days = planReminders(isPermitted ? deadlines : [], {
      leadDays: profile.reminderLeadDays,
      now,
      timezone: profile.timezone,
      remindedKeys,
    });
    const reminders = days.map(day => buildReminder(day, profile));
    const t = getTranslator(profile.language);
    await notifications.replaceReminders(reminders, t('reminders.channelName'));

    const fireTimes: FireTimes = {};
    remindedKeys.forEach(key => (fireTimes[key] = storedTimes[key]));
    days.forEach((day, index) =>
      day.deadlines.forEach(
        ({key}) => (fireTimes[key] = reminders[index].fireAt),
      ),
    );
    await fireTimesEntry.write(fireTimes);
  }

  async function refreshReminders(): Promise<void> {
    const recordState = records.state.getState();
    const {profile} = recordState;
    if (!profile) {
      return;
    }
    const today = getZonedDate(clock.getNow(), profile.timezone);
    const deadlines = buildAgenda(toAgendaSource(recordState), {
      start: today,
      end: MAX_DATE,
    }).items.filter(isOpenDeadline);
    const permission = await resolvePermission(deadlines.length > 0);
    state.setState({permission, hasFailed: false});
    await scheduleReminders(profile, deadlines, permission === 'granted');
  }

  const task = createCoalescedTask(refreshReminders, error => {
    logger.logError('Failed to schedule reminders', error);
    state.setState({hasFailed: true});
  });
  return {state, reschedule: task.schedule, stop: task.stop};
}
