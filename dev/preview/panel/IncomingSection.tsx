import {useState} from 'react';
import type {ReactElement} from 'react';
import {HOME_URL} from '../../../lib/Domain/appLinks';
import {createSampleNotice} from './sampleNotice';
import {Section} from './Section';
import type {PanelProps} from './Section';

export function IncomingSection({controls, now}: PanelProps): ReactElement {
  const [text, setText] = useState(() => createSampleNotice(now));
  const [url, setUrl] = useState(HOME_URL);

  return (
    <Section title="From another app">
      <textarea
        aria-label="Text to share"
        rows={5}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <div className="buttons">
        <button disabled={text === ''} onClick={() => controls.shareText(text)}>
          Share text
        </button>
        <button onClick={() => setText(createSampleNotice(now))}>
          Use sample notice
        </button>
      </div>
      <div className="row">
        <input
          aria-label="Link"
          value={url}
          onChange={event => setUrl(event.target.value)}
        />
        <button onClick={() => controls.openLink(url)}>Open link</button>
      </div>
    </Section>
  );
}
