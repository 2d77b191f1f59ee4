import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettingsRow } from '@/components/account/AccountSettingsRow';
import { HealthSettingsRow } from '@/components/health/HealthSettingsRow';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AboutCard } from '@/components/settings/AboutCard';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { DataCard } from '@/components/settings/DataCard';
import { TargetsCard } from '@/components/settings/TargetsCard';
import { UnitsCard } from '@/components/settings/UnitsCard';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Section } from '@/components/ui/Section';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Card padding="rows">
        <DividedList>
          <AccountSettingsRow />
          <HealthSettingsRow />
        </DividedList>
      </Card>
      <Section title={t('settings.targets')}>
        <TargetsCard />
      </Section>
      <Section title={t('settings.units')}>
        <UnitsCard />
      </Section>
      <AppearanceSettings />
      <ReminderSettings />
      <Section title={t('settings.data')}>
        <DataCard />
      </Section>
      <Section title={t('settings.about')} footnote={t('settings.disclaimer')}>
        <AboutCard />
      </Section>
    </Screen>
  );
}
