import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';

import { PermissionNotice } from './PermissionNotice';
import { HabitsTimeRow, LeadTimeRow } from './ReminderTimeRows';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { preferences, permission, savePreferences, registerAndSave } = useReminderSettings();
  const { isPlanEnabled, planLeadMin, isHabitsEnabled, habitsTime } = preferences;

  function setEnabled(name: 'isPlanEnabled' | 'isHabitsEnabled', isEnabled: boolean): void {
    if (isEnabled) registerAndSave({ [name]: true });
    else savePreferences({ [name]: false });
  }

  return (
    <Section title={t('reminders.title')}>
      <Card padding="rows">
        <DividedList>
          <SwitchRow
            leading={<IconBadge icon="calendar-clear" color="calories" />}
            title={t('reminders.plan')}
            subtitle={t('reminders.planDetail')}
            value={isPlanEnabled}
            onChange={(isEnabled) => setEnabled('isPlanEnabled', isEnabled)}
          />
          {isPlanEnabled && (
            <LeadTimeRow
              value={planLeadMin}
              onChange={(leadMin) => savePreferences({ planLeadMin: leadMin })}
            />
          )}
          <SwitchRow
            leading={<IconBadge icon="repeat" color="steps" />}
            title={t('reminders.habits')}
            subtitle={t('reminders.habitsDetail')}
            value={isHabitsEnabled}
            onChange={(isEnabled) => setEnabled('isHabitsEnabled', isEnabled)}
          />
          {isHabitsEnabled && (
            <HabitsTimeRow
              value={habitsTime}
              onChange={(time) => savePreferences({ habitsTime: time })}
            />
          )}
        </DividedList>
      </Card>
      {(isPlanEnabled || isHabitsEnabled) && (
        <PermissionNotice permission={permission} onRequest={registerAndSave} />
      )}
    </Section>
  );
}
