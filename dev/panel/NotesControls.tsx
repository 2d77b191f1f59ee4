import type { ReactElement } from 'react';

import { UNLOCK_METHODS } from '@/services/biometricAuthenticator';
import { NOTES_KEY_NAME } from '@/storage/notes/notesKey';

import {
  ControlGroup,
  StateCheckbox,
  StateSelect,
  useFakeValue,
  type ControlsProps,
} from './controls';
import { PROMPT_ANSWERS } from '../fakes/FakeBiometricAuthenticator';

export function NotesControls({ services }: ControlsProps): ReactElement {
  const { unlockMethod, promptAnswer, promptCount } = services.biometricAuthenticator;
  return (
    <ControlGroup title="Notes" icon="lock-closed" hint="Biometrics and key">
      <StateSelect label="Unlock method" options={UNLOCK_METHODS} state={unlockMethod} />
      <StateSelect label="Prompt answer" options={PROMPT_ANSWERS} state={promptAnswer} />
      <StateCheckbox label="Build has SQLCipher" state={services.notesDatabase.hasCipher} />
      <p>
        Prompts shown <span>{useFakeValue(promptCount)}</span>
      </p>
      <p>
        Screen protection{' '}
        <span>{useFakeValue(services.screenProtection.isEnabled) ? 'on' : 'off'}</span>
      </p>
      <button onClick={() => void services.secureStore.removeItem(NOTES_KEY_NAME)}>
        Remove the key
      </button>
    </ControlGroup>
  );
}
