import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Dependencies} from '../../types/dependencies';
import type {Unsubscribe} from '../../types/gateways';
import {getZonedDate, shiftDate, toTimestamp} from '../Domain/dates';
import type {LocalDate} from '../Domain/dates';

export interface TodayTracker {
  state: StoreApi<{today: LocalDate}>;
  setTimezone(timezone: string): void;
  start(): Unsubscribe;
}

/** Timers pause in the background, so the date is also recomputed on foreground. */
export function createTodayTracker(
  dependencies: Pick<Dependencies, 'clock' | 'deviceLocale' | 'lifecycle'>,
): TodayTracker {
  const {clock, lifecycle} = dependencies;
  let {timezone} = dependencies.deviceLocale;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  const state = createStore(() => ({
    today: getZonedDate(clock.getNow(), timezone),
  }));

  function refreshToday(): void {
    const now = clock.getNow();
    const today = getZonedDate(now, timezone);
    state.setState({today});
    const midnight = toTimestamp(shiftDate(today, 1), '00:00', timezone);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshToday, midnight - now);
  }

  return {
    state,
    setTimezone(newTimezone) {
      if (newTimezone !== timezone) {
        timezone = newTimezone;
        refreshToday();
      }
    },
    start() {
      refreshToday();
      const unsubscribe = lifecycle.onForeground(refreshToday);
      return () => {
        unsubscribe();
        clearTimeout(midnightTimer);
      };
    },
  };
}
