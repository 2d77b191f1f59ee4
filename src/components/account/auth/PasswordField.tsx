import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/account';

const PASSWORD_RULES = `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`;

interface Props extends TextFieldProps {
  isNewPassword: boolean;
}

export function PasswordField({ isNewPassword, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const hint = t('account.form.passwordHint', { min: MIN_PASSWORD_LENGTH });
  return (
    <TextField
      leading={<Icon name="lock-closed-outline" color="muted" />}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      passwordRules={PASSWORD_RULES}
      placeholder={isNewPassword ? hint : undefined}
      returnKeyType="go"
      trailing={
        <View className="-mr-2.5">
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            accessibilityLabel={t(
              isVisible ? 'account.form.hidePassword' : 'account.form.showPassword',
            )}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}
