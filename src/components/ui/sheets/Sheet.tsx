import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { SCREEN_PADDING, SHEET_ANIMATION_MS } from '@/constants/layout';
import { useCurrentSheet } from '@/context/sheets';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { SheetBackdrop, SheetBackground, SheetHandle, SheetHeader } from './SheetParts';

const MIN_TOP_GAP = 32;
const ANIMATION = { duration: SHEET_ANIMATION_MS };

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** When set, the close button, the backdrop and the back button call this instead of closing. */
  onRequestClose?: () => void;
}

/** The frame of a bottom sheet. Show one with `useSheets().openSheet`. */
export function Sheet({
  title,
  subtitle,
  footer,
  onRequestClose,
  children,
}: SheetProps): ReactElement {
  const { isClosing, closeSheet } = useCurrentSheet();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { height, onLayout } = useLayoutSize();
  const animatedIndex = useSharedValue(-1);
  const sheetRef = useRef<BottomSheet>(null);
  const requestClose = onRequestClose ?? closeSheet;

  useHardwareBack(!isClosing, requestClose);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  // When the window and then the content grow, the library can stop between the two positions.
  // It ignores `snapToIndex` until its own animation has ended.
  useEffect(() => {
    if (isClosing) return;
    const timer = setTimeout(() => sheetRef.current?.snapToIndex(0), 2 * SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [height, isClosing]);

  const contentStyle = {
    maxHeight: height > 0 ? height - insets.top - MIN_TOP_GAP : undefined,
    paddingBottom: Math.max(keyboardHeight + 8, insets.bottom, SCREEN_PADDING),
  };

  return (
    <View className="flex-1" onLayout={onLayout} onAccessibilityEscape={requestClose}>
      <SheetBackdrop animatedIndex={animatedIndex} onPress={requestClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        enablePanDownToClose={!onRequestClose}
        enableContentPanningGesture={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isClosing ? undefined : closeSheet}
      >
        <BottomSheetView>
          <View role="dialog" aria-modal aria-label={title} style={contentStyle}>
            <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
            <FormScrollView contentClassName="gap-3 px-4 py-1">{children}</FormScrollView>
            {footer !== undefined && <View className="gap-2 px-4 pt-3">{footer}</View>}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
