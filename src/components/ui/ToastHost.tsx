import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SHADOWS, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useSheetEntries } from '@/context/sheets';
import { useShowToast, useVisibleToast } from '@/context/toast';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6000;
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 24;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useVisibleToast();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isSheetOpen = useSheetEntries().some((entry) => !entry.isClosing);
  const [wasUndone, setWasUndone] = useState(false);
  if (toast && wasUndone) setWasUndone(false);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => showToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  // An earlier toast would cover the close button of a tall sheet with its Undo.
  useEffect(() => {
    if (isSheetOpen) showToast(null);
  }, [isSheetOpen, showToast]);

  if (!toast) return wasUndone ? <DoubleTapGuard /> : null;
  const { message, onUndo } = toast;
  const position = isSheetOpen
    ? { top: insets.top + 8 }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={{ position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, ...position }}
    >
      <View
        className="min-h-12 flex-row items-center rounded-control bg-toast pl-4"
        style={SHADOWS.floating}
      >
        <Text
          variant="label"
          weight="medium"
          color="onToast"
          role="status"
          numberOfLines={3}
          suppressHighlighting
          onPress={() => showToast(null)}
          className="my-3.5 min-w-0 flex-1 pr-3"
        >
          {message}
        </Text>
        {onUndo && (
          <Touchable
            accessibilityLabel={t('common.undo')}
            onPress={() => {
              showToast(null);
              setWasUndone(true);
              onUndo();
            }}
            className="justify-center self-stretch pl-1 pr-4"
          >
            <Text variant="label" color="toastAction">
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
