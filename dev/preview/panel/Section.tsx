import type {ReactElement, ReactNode} from 'react';
import type {Timestamp} from '../../../lib/Domain/dates';
import type {DevControls} from '../devControls';
import type {DeviceState} from '../deviceStore';

/** What the panel passes to each of its sections. */
export interface PanelProps {
  controls: DevControls;
  now: Timestamp;
  state: DeviceState;
}

interface SectionProps {
  title: string;
  status?: string;
  children: ReactNode;
}

export function Section({title, status, children}: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {status && <output>{status}</output>}
    </section>
  );
}
