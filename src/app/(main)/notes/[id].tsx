import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoteEditor } from '@/components/notes/NoteEditor';

export default function NoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteEditor key={id} id={id} />;
}
