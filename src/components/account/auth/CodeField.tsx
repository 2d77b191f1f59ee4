import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { CODE_LENGTH, extractCode } from '@/domain/account';
import type { FieldProps } from '@/hooks/useValidatedForm';

const DIGIT_STYLE: TextStyle = {
  textAlign: 'center',
  letterSpacing: 10,
  fontVariant: ['tabular-nums'],
};

interface Props extends FieldProps<string> {
  /** Called when an edit leaves a code of full length. */
  onComplete: () => void;
}

export function CodeField({ value, error, onChange, onComplete }: Props): ReactElement {
  const { t } = useTranslation();

  function handleChange(text: string): void {
    const digits = extractCode(text);
    onChange(digits);
    // The server allows five tries, so a keystroke that changes nothing must not use one.
    if (digits.length === CODE_LENGTH && digits !== value) onComplete();
  }

  return (
    <TextField
      label={t('account.form.code')}
      variant="title"
      style={DIGIT_STYLE}
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      value={value}
      error={error}
      onChange={handleChange}
    />
  );
}
