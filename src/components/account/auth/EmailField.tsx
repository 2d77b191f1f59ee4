import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.form.email')}
      leading={<Icon name="mail-outline" color="muted" />}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
