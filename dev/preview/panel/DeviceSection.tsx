import type {ReactElement} from 'react';
import type {NotificationPermission} from '../../../types/gateways';
import {Section} from './Section';
import type {PanelProps} from './Section';

const PERMISSIONS: NotificationPermission[] = [
  'undetermined',
  'granted',
  'denied',
];

export function DeviceSection({controls, state}: PanelProps): ReactElement {
  return (
    <Section title="Device">
      <label className="row">
        <span>Offline</span>
        <input
          type="checkbox"
          checked={state.isOffline}
          onChange={event => controls.setOffline(event.target.checked)}
        />
      </label>
      <label className="row">
        <span>Notification permission</span>
        <select
          value={state.notificationPermission}
          onChange={event =>
            controls.setNotificationPermission(
              PERMISSIONS[event.target.selectedIndex],
            )
          }>
          {PERMISSIONS.map(permission => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      <div className="buttons">
        <button onClick={() => controls.sendPush()}>Send test push</button>
        <button onClick={() => controls.emitForeground()}>
          Emit foreground
        </button>
      </div>
      {state.lastOpenedUrl && <small>Last opened: {state.lastOpenedUrl}</small>}
    </Section>
  );
}
