import { useEffect, useState } from 'react';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';

/** 0 as soon as the keyboard starts to hide; `useKeyboardState` waits for its animation to end. */
export function useKeyboardHeight(): number {
  const height = useKeyboardState((state) => state.height);
  const [isHiding, setIsHiding] = useState(false);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillHide', () => setIsHiding(true)),
      KeyboardEvents.addListener('keyboardWillShow', () => setIsHiding(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isHiding ? 0 : height;
}
