import type {ReactElement} from 'react';
import {formatTimestamp} from './formatTimestamp';
import {Section} from './Section';
import type {PanelProps} from './Section';
import {useActionStatus} from './useActionStatus';
import {useOutbox} from './useOutbox';

export function OutboxSection({controls}: PanelProps): ReactElement {
  const {messages, errorMessage} = useOutbox(controls);
  const {status, runAction} = useActionStatus();

  async function runDigest(): Promise<string> {
    const {sentCount, skippedCount, failedCount} = await controls.runDigest();
    return `${sentCount} sent, ${skippedCount} skipped, ${failedCount} failed`;
  }

  async function runPurge(): Promise<string> {
    await controls.runPurge();
    return 'Purge finished';
  }

  return (
    <Section title="Server outbox" status={errorMessage ?? status}>
      <div className="buttons">
        <button onClick={() => runAction(runDigest)}>Run digest</button>
        <button onClick={() => runAction(runPurge)}>Run purge</button>
      </div>
      <div className="entries">
        {messages.length === 0 && (
          <small>Phone codes and morning messages appear here.</small>
        )}
        {messages.map(({id, phone, sentAt, text, url}) => (
          <div className="entry" key={id}>
            <small>
              {formatTimestamp(sentAt)} · {phone}
            </small>
            {text}
            {url && (
              <button onClick={() => controls.openLink(url)}>Open {url}</button>
            )}
          </div>
        ))}
      </div>
    </Section>
  );
}
