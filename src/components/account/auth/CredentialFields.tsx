import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Credentials } from '@/api/account';
import type { ValidatedForm } from '@/hooks/useValidatedForm';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface Props {
  form: ValidatedForm<Credentials>;
  isNewPassword?: boolean;
}

export function CredentialFields({ form, isNewPassword = false }: Props): ReactElement {
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const [isEmailPrefilled] = useState(form.values.email !== '');
  return (
    <>
      <EmailField
        autoFocus={!isEmailPrefilled}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.getFieldProps('email')}
      />
      <PasswordField
        ref={passwordInput}
        label={t('account.form.password')}
        autoFocus={isEmailPrefilled}
        isNewPassword={isNewPassword}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('password')}
      />
    </>
  );
}
