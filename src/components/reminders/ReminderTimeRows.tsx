import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { TimeSheet } from '@/components/ui/sheets/DateTimeSheet';
import { MenuSheet } from '@/components/ui/sheets/MenuSheet';
import { useSheets } from '@/context/sheets';
import { PLAN_LEAD_OPTIONS_MIN } from '@/domain/reminders';
import { useFormatter } from '@/hooks/useFormatter';
import type { FieldProps } from '@/hooks/useValidatedForm';

interface OptionRowProps {
  title: string;
  value: string;
  sheet: ReactElement;
}

/** Indented to the title of the switch that it belongs to. */
function OptionRow({ sheet, ...rowProps }: OptionRowProps): ReactElement {
  const { openSheet } = useSheets();
  return (
    <View className="pl-12">
      <ListRow {...rowProps} valueColor="muted" hasChevron onPress={() => openSheet(sheet)} />
    </View>
  );
}

export function LeadTimeRow({ value, onChange }: FieldProps<number>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const title = t('reminders.leadTime');

  function formatLeadTime(leadMin: number): string {
    if (leadMin === 0) return t('reminders.atStart');
    return t('reminders.beforeStart', { duration: formatDuration(leadMin) });
  }

  const menuItems = PLAN_LEAD_OPTIONS_MIN.map((leadMin) => ({
    label: formatLeadTime(leadMin),
    isSelected: leadMin === value,
    onPress: () => onChange(leadMin),
  }));
  return (
    <OptionRow
      title={title}
      value={formatLeadTime(value)}
      sheet={<MenuSheet title={title} items={menuItems} />}
    />
  );
}

export function HabitsTimeRow({ value, onChange }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const title = t('reminders.time');
  return (
    <OptionRow
      title={title}
      value={formatTime(value)}
      sheet={<TimeSheet title={title} value={value} onChange={onChange} />}
    />
  );
}
