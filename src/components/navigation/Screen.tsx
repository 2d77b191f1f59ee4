import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/ui/FormScrollView';

interface Props extends PropsWithChildren {
  /** Usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
}

/** The frame of every screen outside the tabs: safe areas, scrolling and keyboard avoidance. */
export function Screen({ header, footer, isScrollable = true, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {header}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {isScrollable ? (
          <FormScrollView isFullHeight contentClassName="gap-3 px-4 pb-6 pt-1">
            {children}
          </FormScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer !== undefined && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
