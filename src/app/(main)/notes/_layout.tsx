import type { ReactElement } from 'react';

import { NotesNavigator } from '@/components/notes/NotesNavigator';
import { NotesSessionProvider } from '@/context/notes';

export default function NotesLayout(): ReactElement {
  return (
    <NotesSessionProvider>
      <NotesNavigator />
    </NotesSessionProvider>
  );
}
