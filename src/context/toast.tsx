import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
}

/** Replaces the visible toast; null hides it. */
type ShowToast = (toast: Toast | null) => void;

const VisibleToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function useVisibleToast(): Toast | null {
  return use(VisibleToastContext);
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, showToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}
