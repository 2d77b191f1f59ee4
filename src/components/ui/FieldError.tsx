import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { FormScrollContext } from '@/context/formScroll';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  const formScroll = use(FormScrollContext);
  useAnnouncement(error);

  if (!error) return null;
  return (
    <View ref={formScroll?.registerError} className="flex-row gap-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="detail" color="danger" role="alert" className="min-w-0 shrink">
        {error}
      </Text>
    </View>
  );
}
