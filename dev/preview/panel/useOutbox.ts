import {useEffect, useState} from 'react';
import type {OutboxMessage} from '../../functions/devProtocol';
import type {DevControls} from '../devControls';

const POLL_INTERVAL_MS = 2000;

interface Outbox {
  messages: OutboxMessage[];
  errorMessage: string | null;
}

async function fetchOutbox(controls: DevControls): Promise<Outbox> {
  try {
    return {messages: await controls.listOutbox(), errorMessage: null};
  } catch (error) {
    return {messages: [], errorMessage: `devListOutbox failed: ${error}`};
  }
}

export function useOutbox(controls: DevControls): Outbox {
  const [outbox, setOutbox] = useState<Outbox>({
    messages: [],
    errorMessage: null,
  });

  useEffect(() => {
    let isPolling = true;

    async function pollOutbox(): Promise<void> {
      if (isPolling) {
        setOutbox(await fetchOutbox(controls));
        setTimeout(pollOutbox, POLL_INTERVAL_MS);
      }
    }

    pollOutbox();
    return () => {
      isPolling = false;
    };
  }, [controls]);

  return outbox;
}
