import { use, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { FormScrollContext } from '@/context/formScroll';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  const formScroll = use(FormScrollContext);
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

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
