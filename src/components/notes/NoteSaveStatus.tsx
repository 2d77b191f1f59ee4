import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';

interface Props {
  savedAt: number | null;
  hasFailed: boolean;
  onRetry: () => void;
}

export function NoteSaveStatus({ savedAt, hasFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();

  if (hasFailed) {
    return (
      <View className="px-4 py-3">
        <Notice tone="error" message={t('notes.saveFailed')}>
          <PillButton variant="plain" label={t('common.retry')} onPress={onRetry} />
        </Notice>
      </View>
    );
  }

  return (
    <View className="flex-row items-center justify-center gap-1.5 px-4 py-3">
      <Icon name="lock-closed" size={13} color="muted" />
      <Text variant="detail" color="muted" className="shrink">
        {savedAt === null
          ? t('notes.autosave')
          : t('notes.savedAt', {
              date: formatRelativeDate(toLocalDate(savedAt), 'short'),
              time: formatTime(savedAt),
            })}
      </Text>
    </View>
  );
}
