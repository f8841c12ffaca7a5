import {millisecondsInSecond} from 'date-fns/constants';
import {useEffect, useReducer} from 'react';
import type {Timestamp} from '../Domain/dates';
import {useDependencies} from './useAppServices';

/** Counts down to 0. Reads the clock, because timers pause while the app is in the background. */
export function useSecondsUntil(endAt: Timestamp): number {
  const {clock} = useDependencies();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingMs = Math.max(0, endAt - clock.getNow());
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(requestRender, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.ceil(remainingMs / millisecondsInSecond);
}
