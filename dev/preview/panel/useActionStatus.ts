import {useState} from 'react';

/** Resolves with the text to show, if there is one. */
type Action = () => Promise<string | void>;

interface ActionStatus {
  status: string;
  runAction(action: Action): Promise<void>;
}

export function useActionStatus(): ActionStatus {
  const [status, setStatus] = useState('');

  async function runAction(action: Action): Promise<void> {
    setStatus('Running…');
    try {
      setStatus((await action()) ?? '');
    } catch (error) {
      setStatus(String(error));
    }
  }

  return {status, runAction};
}
