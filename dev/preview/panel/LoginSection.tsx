import type {ReactElement} from 'react';
import {TEST_LOGINS} from '../../testLogins';
import {Section} from './Section';
import type {PanelProps} from './Section';
import {useActionStatus} from './useActionStatus';

export function LoginSection({controls}: PanelProps): ReactElement {
  const {status, runAction} = useActionStatus();
  return (
    <Section title="Test logins" status={status}>
      {TEST_LOGINS.map(login => (
        <div className="row" key={login.email}>
          <span>
            {login.email} / {login.password}
            <small>{login.description}</small>
          </span>
          <button
            aria-label={`Sign in as ${login.email}`}
            onClick={() => runAction(() => controls.signIn(login))}>
            Sign in
          </button>
        </div>
      ))}
    </Section>
  );
}
