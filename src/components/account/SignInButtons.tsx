import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

export function SignInButtons(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tinted"
        label={t('account.signIn')}
        className="grow"
        onPress={() => router.navigate('/account/sign-in')}
      />
      <Button
        label={t('account.signUp')}
        className="grow"
        onPress={() => router.navigate('/account/sign-up')}
      />
    </View>
  );
}
