import { useEffect, useState, type ReactElement } from 'react';

import { ControlGroup, type ControlsProps } from './controls';
import {
  FAILURE_MODES,
  findCode,
  getFailureMode,
  listMail,
  setFailureMode,
  TEST_LOGIN,
  type FailureMode,
} from '../server/devServerApi';

const UNREACHABLE_TEXT = 'Server unreachable';

function FailureModeSelect({ apiUrl }: { apiUrl: string }): ReactElement {
  const [mode, setMode] = useState<FailureMode | null>('none');

  useEffect(() => {
    getFailureMode(apiUrl).then(setMode, () => setMode(null));
  }, [apiUrl]);

  function changeMode(nextMode: FailureMode): void {
    setMode(nextMode);
    setFailureMode(apiUrl, nextMode).catch(() => setMode(null));
  }

  return (
    <label>
      Server failure
      <select
        value={mode ?? UNREACHABLE_TEXT}
        onChange={({ target }) => changeMode(target.value as FailureMode)}
      >
        {mode === null && <option disabled>{UNREACHABLE_TEXT}</option>}
        {FAILURE_MODES.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function MailReader({ apiUrl }: { apiUrl: string }): ReactElement {
  const [recipient, setRecipient] = useState(TEST_LOGIN.email);
  const [result, setResult] = useState('');

  async function readLatestMail(): Promise<string> {
    const mail = (await listMail(apiUrl, recipient)).at(-1);
    return mail ? (findCode(mail) ?? mail.subject) : 'No mail yet';
  }

  return (
    <>
      <label>
        Mail to
        <input value={recipient} onChange={({ target }) => setRecipient(target.value)} />
      </label>
      <p>
        <button
          disabled={recipient.trim() === ''}
          onClick={() => void readLatestMail().then(setResult, () => setResult(UNREACHABLE_TEXT))}
        >
          Show latest code
        </button>
        <span>{result}</span>
      </p>
    </>
  );
}

export function ServerControls({ services: { apiUrl } }: ControlsProps): ReactElement {
  return (
    <ControlGroup title="Server" icon="cloud" hint="Login, mail and failures" isInitiallyOpen>
      <p>
        Test login <span>{TEST_LOGIN.email}</span>
      </p>
      <p>
        Test password <span>{TEST_LOGIN.password}</span>
      </p>
      <FailureModeSelect apiUrl={apiUrl} />
      <MailReader apiUrl={apiUrl} />
    </ControlGroup>
  );
}
