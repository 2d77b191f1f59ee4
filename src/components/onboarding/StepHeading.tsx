import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-1 pb-2">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
