import type {ReactElement} from 'react';
import {formatTimestamp} from './formatTimestamp';
import {Section} from './Section';
import type {PanelProps} from './Section';

export function ReminderSection({controls, state}: PanelProps): ReactElement {
  return (
    <Section title={`Reminders (${state.reminders.length})`}>
      <div className="entries">
        {state.reminders.length === 0 && <small>Nothing is scheduled.</small>}
        {state.reminders.map(reminder => (
          <button
            className="entry"
            key={reminder.id}
            onClick={() => controls.pressReminder(reminder.url)}>
            <small>{formatTimestamp(reminder.fireAt)}</small>
            <strong>{reminder.title}</strong>
            {reminder.body}
          </button>
        ))}
      </div>
    </Section>
  );
}
