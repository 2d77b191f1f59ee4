import { createContext } from 'react';
import type { View } from 'react-native';

export interface FormScroll {
  /** The ref callback of a field's error. */
  registerError: (errorView: View) => () => void;
  scrollToFirstError: () => Promise<void>;
}

/** Null outside a `FormScrollView`. */
export const FormScrollContext = createContext<FormScroll | null>(null);
