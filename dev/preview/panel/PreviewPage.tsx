import {useState} from 'react';
import type {ReactElement} from 'react';
import type {DevControls} from '../devControls';
import {DevPanel} from './DevPanel';

/** In an iframe, modals and window dimensions are bounded by the phone's screen. */
export function PreviewPage(): ReactElement {
  const [controls, setControls] = useState<DevControls>();
  return (
    <>
      <iframe
        className="phone"
        title="Magamkok"
        src="/app.html"
        onLoad={event =>
          setControls(event.currentTarget.contentWindow?.devControls)
        }
      />
      <aside className="panel" aria-label="Dev panel">
        {controls && <DevPanel controls={controls} />}
      </aside>
    </>
  );
}
