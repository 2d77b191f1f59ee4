import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { SHEET_ANIMATION_MS } from '@/constants/layout';
import { CurrentSheetContext, useSheetEntries, useSheets, type SheetEntry } from '@/context/sheets';

function SheetLayer({ entry, isTop }: { entry: SheetEntry; isTop: boolean }): ReactElement {
  const { id, element, isClosing } = entry;
  const { closeSheet, removeSheet } = useSheets();
  const currentSheet = useMemo(
    () => ({ isClosing, closeSheet: () => closeSheet(id) }),
    [id, isClosing, closeSheet],
  );

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => removeSheet(id), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, removeSheet]);

  return (
    <View className="absolute inset-0" aria-hidden={!isTop}>
      <CurrentSheetContext value={currentSheet}>{element}</CurrentSheetContext>
      <DoubleTapGuard key={isClosing ? 'closing' : 'opening'} />
    </View>
  );
}

/** Shows the open sheets above `children`, and only the top one to screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const entries = useSheetEntries();
  const topEntry = entries.findLast((entry) => !entry.isClosing);
  return (
    <>
      <View className="flex-1" aria-hidden={topEntry !== undefined} collapsable={false}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer key={entry.id} entry={entry} isTop={entry === topEntry} />
      ))}
    </>
  );
}
