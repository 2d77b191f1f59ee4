import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { useChooseSettings, useSettingsConflict } from '@/hooks/account/useSync';

import { SettingsDifferences } from './SettingsDifferences';

export function SettingsChoiceCard(): ReactElement | null {
  const { t } = useTranslation();
  const conflict = useSettingsConflict();
  const chooseSettings = useChooseSettings();
  if (!conflict) return null;

  return (
    <Card padding="rows">
      <CardHeader
        title={t('account.settingsChoice.title')}
        subtitle={t('account.settingsChoice.message')}
      />
      <SettingsDifferences comparison={conflict} />
      <View className="gap-2 pb-3 pt-2">
        <Button
          variant="tinted"
          shape="medium"
          icon="phone-portrait"
          label={t('account.settingsChoice.keepPhone')}
          onPress={() => chooseSettings('phone')}
        />
        <Button
          variant="tinted"
          shape="medium"
          icon="cloud"
          label={t('account.settingsChoice.useAccount')}
          onPress={() => chooseSettings('account')}
        />
      </View>
    </Card>
  );
}
