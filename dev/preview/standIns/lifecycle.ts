import type {LifecycleGateway} from '../../../types/gateways';

export interface BrowserLifecycle extends LifecycleGateway {
  emitForeground(): void;
}

export function createBrowserLifecycle(): BrowserLifecycle {
  const listeners = new Set<() => void>();

  function emitForeground(): void {
    listeners.forEach(listener => listener());
  }

  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      emitForeground();
    }
  });
  return {
    emitForeground,
    onForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
