import {useEffect, useState, useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import type {DevControls} from '../devControls';
import {ClockSection} from './ClockSection';
import {DeviceSection} from './DeviceSection';
import {IncomingSection} from './IncomingSection';
import {LoginSection} from './LoginSection';
import {OutboxSection} from './OutboxSection';
import {ReminderSection} from './ReminderSection';
import {WidgetSection} from './WidgetSection';

const CLOCK_INTERVAL_MS = 1000;

interface DevPanelProps {
  controls: DevControls;
}

export function DevPanel({controls}: DevPanelProps): ReactElement {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const [now, setNow] = useState(controls.getNow);

  useEffect(() => {
    const timer = setInterval(
      () => setNow(controls.getNow()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [controls]);

  const panelProps = {controls, now, state};
  return (
    <>
      <div className="column">
        <LoginSection {...panelProps} />
        <DeviceSection {...panelProps} />
        <ClockSection {...panelProps} />
        <IncomingSection {...panelProps} />
      </div>
      <div className="column">
        <WidgetSection {...panelProps} />
        <OutboxSection {...panelProps} />
        <ReminderSection {...panelProps} />
      </div>
    </>
  );
}
