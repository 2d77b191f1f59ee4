import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text; the form's schema parses it. Whole numbers pass `inputMode="numeric"`. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus autoCorrect={false} {...props} />;
}
