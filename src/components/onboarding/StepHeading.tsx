import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
}

/** Centres itself above a step's form. `children` illustrate the step while there is room. */
export function StepHeading({ title, message, children }: Props): ReactElement {
  const isCompact = useIsCompact();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View className="grow items-center justify-center gap-2 px-2 pb-2">
      {!isCompact && !isKeyboardVisible && <View className="flex-row gap-3 pb-4">{children}</View>}
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
