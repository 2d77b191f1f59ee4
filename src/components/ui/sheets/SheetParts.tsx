import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/typography';

interface BackdropProps {
  /** −1 when the sheet is closed, 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which use the header's close button. */
export function SheetBackdrop({ animatedIndex, onPress }: BackdropProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.45], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} className="flex-1 bg-scrim" />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-surface" style={style} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="h-6 items-center pt-2">
      <View className="h-[5px] w-9 rounded-full bg-muted opacity-30" />
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle: string | undefined;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pb-2 pl-4 pr-1.5">
      <View className="flex-1">
        <Text
          variant="heading"
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        color="muted"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}
