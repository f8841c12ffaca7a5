import type {PushGateway} from '../types/gateways';

const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushGateway extends PushGateway {
  emitMessage(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<() => void>();
  return {
    register: async () => FAKE_PUSH_TOKEN,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: () => listeners.forEach(listener => listener()),
  };
}
