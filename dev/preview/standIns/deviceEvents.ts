import type {Unsubscribe} from '../../../types/gateways';

interface EventQueue {
  /** Holds `value` until there is a listener, as a phone does during a cold start. */
  emit(value: string): void;
  subscribe(listener: (value: string) => void): Unsubscribe;
}

export interface DeviceEvents {
  link: EventQueue;
  reminder: EventQueue;
  share: EventQueue;
}

function createEventQueue(launchValues: string[]): EventQueue {
  const listeners = new Set<(value: string) => void>();
  const pendingValues = [...launchValues];

  function deliverPendingValues(): void {
    if (listeners.size === 0) {
      return;
    }
    for (const value of pendingValues.splice(0)) {
      listeners.forEach(listener => listener(value));
    }
  }

  return {
    emit(value) {
      pendingValues.push(value);
      deliverPendingValues();
    },
    subscribe(listener) {
      listeners.add(listener);
      queueMicrotask(deliverPendingValues);
      return () => listeners.delete(listener);
    },
  };
}

/** A query parameter is the event that launched the app. A reload does not repeat it. */
export function createDeviceEvents(): DeviceEvents {
  const launchParameters = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', window.location.pathname);
  return {
    link: createEventQueue(launchParameters.getAll('link')),
    reminder: createEventQueue(launchParameters.getAll('reminder')),
    share: createEventQueue(launchParameters.getAll('share')),
  };
}
