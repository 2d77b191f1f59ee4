import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View, type FocusEvent } from 'react-native';

/** Room for the field's frame and a line of its error. */
const SPACE_UNDER_FIELD = 40;

/** A sheet's scrolling part. When the keyboard shrinks it, the focused field stays in view. */
export function SheetContent({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target']>(null);

  function revealFocusedField(viewportHeight: number): void {
    if (!contentRef.current) return;
    // Focus also bubbles from controls that cannot be measured, such as a switch in the preview.
    focusedField.current?.measureLayout?.(contentRef.current, (_x, y, _width, height) => {
      const offsetY = y + height + SPACE_UNDER_FIELD - viewportHeight;
      if (offsetY > 0) scrollRef.current?.scrollTo({ y: Math.min(offsetY, y) });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => revealFocusedField(nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => (focusedField.current = target)}
        onBlur={() => (focusedField.current = null)}
        className="gap-3 px-4 py-1"
      >
        {children}
      </View>
    </ScrollView>
  );
}
