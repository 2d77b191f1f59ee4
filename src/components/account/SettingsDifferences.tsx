import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/domain/profile';
import {
  listDifferingSettings,
  type Settings,
  type SettingsComparison,
} from '@/domain/settingsComparison';
import { useFormatter } from '@/hooks/useFormatter';

const LABEL_KEYS = {
  kcalTarget: 'metrics.names.calories',
  proteinTargetG: 'metrics.names.protein',
  waterTargetMl: 'metrics.names.water',
  stepTarget: 'metrics.names.steps',
  currency: 'settings.currency',
  unitWeight: 'account.settingsChoice.weightUnit',
  unitVolume: 'account.settingsChoice.volumeUnit',
  language: 'settings.language',
  theme: 'settings.appearance',
} as const satisfies Record<keyof Settings, ParseKeys>;

const VALUE_CLASS = 'w-[30%] text-right';

export function SettingsDifferences({
  comparison,
}: {
  comparison: SettingsComparison;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatVolume } = useFormatter();

  function formatSettings(settings: Settings): Record<keyof Settings, string> {
    return {
      ...settings,
      kcalTarget: `${formatNumber(settings.kcalTarget)} kcal`,
      proteinTargetG: `${formatNumber(settings.proteinTargetG)} g`,
      waterTargetMl: formatVolume(settings.waterTargetMl),
      stepTarget: formatNumber(settings.stepTarget),
      language: LANGUAGE_NAMES[settings.language],
      theme: t(`settings.themes.${settings.theme}`),
    };
  }

  const phoneValues = formatSettings(comparison.phone);
  const accountValues = formatSettings(comparison.account);
  const rows = listDifferingSettings(comparison).map((name) => ({
    setting: t(LABEL_KEYS[name]),
    phoneValue: phoneValues[name],
    accountValue: accountValues[name],
  }));

  return (
    <DividedList>
      <View aria-hidden className="flex-row justify-end gap-1 py-2">
        {(['phone', 'account'] as const).map((source) => (
          <Text key={source} variant="caption" color="muted" className={VALUE_CLASS}>
            {t(`account.settingsChoice.${source}`)}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.setting}
          accessible
          role="group"
          accessibilityLabel={t('account.settingsChoice.difference', row)}
          className="flex-row gap-1 py-2.5"
        >
          <Text variant="label" weight="regular" className="flex-1">
            {row.setting}
          </Text>
          <Text variant="label" className={VALUE_CLASS}>
            {row.phoneValue}
          </Text>
          <Text variant="label" className={VALUE_CLASS}>
            {row.accountValue}
          </Text>
        </View>
      ))}
    </DividedList>
  );
}
