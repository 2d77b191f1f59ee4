import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/context/appearance';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props {
  barcode: string;
  onCancel: () => void;
}

/** As high as the button that it replaces, so the viewfinder does not move. */
export function LookupProgress({ barcode, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { accent } = useColors();
  const message = t('scanner.lookingUp');
  useAnnouncement(message);
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 rounded-control bg-field px-4">
      <ActivityIndicator color={accent} aria-hidden />
      <View accessible className="flex-1">
        <Text variant="label">{message}</Text>
        <Text variant="detail" color="muted" isTabular>
          {barcode}
        </Text>
      </View>
      <PillButton label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </View>
  );
}
