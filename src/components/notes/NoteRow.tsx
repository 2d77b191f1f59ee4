import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { toLocalDate } from '@/domain/dates';
import { getNotePreview, type Note } from '@/domain/notes';
import { useDeleteNote } from '@/hooks/notes/useNotes';
import { useFormatter } from '@/hooks/useFormatter';

import { DeleteNoteSheet } from './DeleteNoteSheet';
import { openNote } from './openNote';

interface Props {
  note: Note;
  query: string;
}

export const NoteRow = memo(function NoteRow({ note, query }: Props): ReactElement {
  const { formatRelativeDate, formatTime } = useFormatter();
  const { openSheet } = useSheets();
  const deleteNote = useDeleteNote();
  const today = useToday();
  const { heading, excerpt } = getNotePreview(note, query);
  const date = toLocalDate(note.updatedAt);
  const timeText = date === today ? formatTime(note.updatedAt) : formatRelativeDate(date, 'short');
  return (
    <SwipeableRow
      onDelete={() => openSheet(<DeleteNoteSheet onDelete={() => deleteNote(note.id)} />)}
    >
      <Touchable
        accessibilityLabel={`${heading}, ${timeText}`}
        accessibilityHint={excerpt}
        onPress={() => openNote(note.id)}
        className="gap-0.5 py-3"
      >
        <View className="flex-row items-baseline gap-3">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {heading}
          </Text>
          <Text variant="detail" color="muted">
            {timeText}
          </Text>
        </View>
        {excerpt !== '' && (
          <Text variant="label" weight="regular" color="muted" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
      </Touchable>
    </SwipeableRow>
  );
});
