import { useMemo, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View, type FocusEvent, type LayoutChangeEvent } from 'react-native';

import { FormScrollContext, type FormScroll } from '@/context/formScroll';

/** Room for the field's frame and a line of its error. */
const SPACE_UNDER_FIELD = 40;
const SPACE_UNDER_ERROR = 12;

interface Props extends PropsWithChildren {
  /** Stretches short content to the free height. */
  isFullHeight?: boolean;
  contentClassName: string;
}

function measureBottom(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureLayout(ancestor, (_x, y, _width, height) => resolve(y + height)),
  );
}

/** Keeps the focused field in view when the keyboard shrinks it, and can scroll to a field's error. */
export function FormScrollView({ isFullHeight, contentClassName, children }: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target']>(null);
  const errorViews = useRef(new Set<View>());
  const viewportHeight = useRef(0);
  const contentStyle = { flexGrow: isFullHeight ? 1 : 0 };

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
    if (!contentRef.current) return;
    // Focus also bubbles from controls that cannot be measured, such as a switch in the preview.
    focusedField.current?.measureLayout?.(contentRef.current, (_x, y, _width, height) => {
      const offsetY = y + height + SPACE_UNDER_FIELD - viewportHeight.current;
      if (offsetY > 0) scrollRef.current?.scrollTo({ y: Math.min(offsetY, y) });
    });
  }

  const formScroll = useMemo<FormScroll>(
    () => ({
      registerError: (errorView) => {
        errorViews.current.add(errorView);
        return () => errorViews.current.delete(errorView);
      },
      scrollToFirstError: async () => {
        const content = contentRef.current;
        if (!content || errorViews.current.size === 0) return;
        const bottoms = await Promise.all(
          [...errorViews.current].map((errorView) => measureBottom(errorView, content)),
        );
        // The error ends at the lower edge, so that its field above it shows too.
        const offsetY = Math.min(...bottoms) + SPACE_UNDER_ERROR - viewportHeight.current;
        scrollRef.current?.scrollTo({ y: Math.max(0, offsetY) });
      },
    }),
    [],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedField}
      contentContainerStyle={contentStyle}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => (focusedField.current = target)}
        onBlur={() => (focusedField.current = null)}
        className={contentClassName}
        style={contentStyle}
      >
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}
