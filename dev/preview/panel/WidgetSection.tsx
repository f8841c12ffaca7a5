import type {ReactElement} from 'react';
import {Section} from './Section';
import type {PanelProps} from './Section';

export function WidgetSection({controls, state}: PanelProps): ReactElement {
  const snapshot = state.widgetSnapshot;
  if (!snapshot) {
    return (
      <Section title="Widget">
        <small>The app has published no snapshot.</small>
      </Section>
    );
  }

  const day = controls.getWidgetDay();
  return (
    <Section title="Widget">
      <div className="widget">
        <button onClick={() => controls.openLink(snapshot.url)}>
          <strong>{day?.heading ?? snapshot.fallbackMessage}</strong>
          {day?.overdueLabel && <mark>{day.overdueLabel}</mark>}
        </button>
        {day?.items.map((item, index) => (
          <button
            key={index}
            data-type={item.type}
            onClick={() => controls.openLink(item.url)}>
            <span>{item.title}</span>
            <small>{item.subtitle}</small>
          </button>
        ))}
        {day?.emptyMessage && <small>{day.emptyMessage}</small>}
        {day?.remainderLabel && <small>{day.remainderLabel}</small>}
      </div>
    </Section>
  );
}
