import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  { name: 'device', icon: 'phone-portrait', color: 'calories' },
  { name: 'account', icon: 'cloud', color: 'water' },
  { name: 'health', icon: 'heart', color: 'training' },
  { name: 'notes', icon: 'lock-closed', color: 'calories' },
  { name: 'camera', icon: 'barcode', color: 'protein' },
  { name: 'crashReports', icon: 'bug', color: 'steps' },
  { name: 'control', icon: 'hand-left', color: 'body' },
] as const;

/** Reachable before onboarding too, because Health Connect links to it. */
export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      {TOPICS.map(({ name, icon, color }) => (
        <Card key={name} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconBadge icon={icon} color={color} />
            <Text variant="cardTitle" role="heading" className="flex-1">
              {t(`privacy.topics.${name}.title`)}
            </Text>
          </View>
          <Text color="muted">{t(`privacy.topics.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
