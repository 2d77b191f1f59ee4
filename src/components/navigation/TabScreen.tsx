import { useScrollToTop } from 'expo-router';
import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING, TAB_BAR_HEIGHT } from '@/constants/layout';

interface Props extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  /** Circle `IconButton`s beside the title. */
  actions?: ReactNode;
}

/** One column of cards under a large title. Without `refreshControl`, it can hold a `NestedReorderableList`. */
export function TabScreen({ title, actions, refreshControl, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  // On Android, the container's scroll gesture would attach to the refresh control's wrapper.
  const Container = refreshControl ? ScrollView : ScrollViewContainer;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <Container
        ref={scrollRef}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          gap: 12,
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: insets.bottom + TAB_BAR_HEIGHT + 32,
        }}
      >
        <View className="-mb-1 flex-row items-center gap-1 pt-2">
          <Text
            variant="title"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1 py-[5px]"
          >
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </Container>
    </View>
  );
}
