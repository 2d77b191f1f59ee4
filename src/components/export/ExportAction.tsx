import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ExportFormat } from '@/domain/export/formats';
import { useExport } from '@/hooks/export/useExport';
import { useFormatter } from '@/hooks/useFormatter';

/** The button that starts an export, replaced by its progress while it runs. */
export function ExportAction({ format }: { format: ExportFormat }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { progress, hasFailed, startExport, cancelExport } = useExport();

  if (progress === null) {
    return (
      <>
        {hasFailed && <Notice tone="error" message={t('dataExport.failed')} />}
        <Button
          icon={hasFailed ? 'refresh' : 'share-outline'}
          label={hasFailed ? t('common.retry') : t('dataExport.start')}
          onPress={() => startExport(format)}
        />
      </>
    );
  }

  return (
    <Card padding="none" className="flex-row items-center gap-2 py-2 pl-4 pr-1">
      <View
        accessible
        role="progressbar"
        accessibilityLabel={t('dataExport.running')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        className="flex-1"
      >
        <View className="flex-row gap-2">
          <Text variant="label" className="flex-1">
            {t('dataExport.running')}
          </Text>
          <Text variant="label" color="muted" isTabular>
            {formatPercent(progress)}
          </Text>
        </View>
        <ProgressBar progress={progress} color="calories" />
      </View>
      <IconButton
        icon="close"
        color="muted"
        accessibilityLabel={t('dataExport.cancel')}
        onPress={cancelExport}
      />
    </Card>
  );
}
