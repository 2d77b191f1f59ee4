import {
  createContext,
  use,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

// Sheets render at the root, above the tab bar, and keep their own state there. A portal would
// deliver each keystroke one render late, which moves the cursor in a controlled input.

export interface SheetEntry {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

interface SheetActions {
  /** Shows `element` above any open sheet. Its props stay as they are at this call. */
  openSheet: (element: ReactElement) => void;
  /** Starts the exit animation. */
  closeSheet: (id: number) => void;
  removeSheet: (id: number) => void;
  removeAllSheets: () => void;
}

export interface CurrentSheet {
  isClosing: boolean;
  closeSheet: () => void;
}

const SheetEntriesContext = createContext<SheetEntry[]>([]);
const SheetActionsContext = createContext<SheetActions | null>(null);
export const CurrentSheetContext = createContext<CurrentSheet | null>(null);

export function useSheetEntries(): SheetEntry[] {
  return use(SheetEntriesContext);
}

export function useSheets(): SheetActions {
  return useRequiredContext(SheetActionsContext, 'SheetActionsContext');
}

/** The sheet in which the calling component is shown. */
export function useCurrentSheet(): CurrentSheet {
  return useRequiredContext(CurrentSheetContext, 'CurrentSheetContext');
}

export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextId = useRef(0);
  const actions = useMemo<SheetActions>(
    () => ({
      openSheet: (element) => {
        Keyboard.dismiss();
        const newEntry = { id: nextId.current++, element, isClosing: false };
        setEntries((current) => {
          const topEntry = current.findLast((entry) => !entry.isClosing);
          const isDoubleTap = topEntry?.element.type === element.type;
          return isDoubleTap ? current : [...current, newEntry];
        });
      },
      closeSheet: (id) => {
        Keyboard.dismiss();
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
        );
      },
      removeSheet: (id) => setEntries((current) => current.filter((entry) => entry.id !== id)),
      removeAllSheets: () => setEntries([]),
    }),
    [],
  );
  return (
    <SheetActionsContext value={actions}>
      <SheetEntriesContext value={entries}>{children}</SheetEntriesContext>
    </SheetActionsContext>
  );
}
