import {useState} from 'react';
import type {ReactElement} from 'react';
import {formatTimestamp} from './formatTimestamp';
import {Section} from './Section';
import type {PanelProps} from './Section';
import {useActionStatus} from './useActionStatus';

export function ClockSection({controls, now, state}: PanelProps): ReactElement {
  const {status, runAction} = useActionStatus();
  const [dateTime, setDateTime] = useState(formatTimestamp(now));
  const timestamp = Date.parse(dateTime);
  const isRealTime = state.clockOffsetMs === 0;

  return (
    <Section title="Clock (device and server)" status={status}>
      <div className="row">
        <span>
          {formatTimestamp(now)} · {isRealTime ? 'real time' : 'simulated'}
        </span>
        <button onClick={() => runAction(() => controls.setClock(null))}>
          Reset
        </button>
      </div>
      <div className="row">
        <input
          aria-label="Date and time"
          type="datetime-local"
          value={dateTime}
          onChange={event => setDateTime(event.target.value)}
        />
        <button
          disabled={Number.isNaN(timestamp)}
          onClick={() => runAction(() => controls.setClock(timestamp))}>
          Set clock
        </button>
      </div>
    </Section>
  );
}
