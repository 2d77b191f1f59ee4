import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { DiscardSheet } from '@/components/ui/sheets/DiscardSheet';
import { useNotesSession } from '@/context/notes';
import { useSheets } from '@/context/sheets';
import { useDeleteNote, useNoteEditor } from '@/hooks/notes/useNotes';

import { DeleteNoteSheet } from './DeleteNoteSheet';
import { NoteInputs } from './NoteInputs';
import { NoteSaveStatus } from './NoteSaveStatus';

export function NoteEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { unsavedTexts } = useNotesSession();
  const { text, savedAt, hasSaveFailed, saveText } = useNoteEditor(id);
  const deleteNote = useDeleteNote();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  usePreventRemove(hasSaveFailed, ({ data }) => {
    function leaveEditor(): void {
      unsavedTexts.delete(id);
      navigation.dispatch(data.action);
    }
    // Deleting the note has already discarded its text.
    if (unsavedTexts.has(id)) openSheet(<DiscardSheet onDiscard={leaveEditor} />);
    else leaveEditor();
  });

  function handleDelete(): void {
    if (deleteNote(id)) goBack();
  }

  const header = (
    <ScreenHeader title={t('notes.note')}>
      {savedAt !== null && (
        <IconButton
          icon="trash-outline"
          variant="circle"
          accessibilityLabel={t('notes.delete')}
          onPress={() => openSheet(<DeleteNoteSheet onDelete={handleDelete} />)}
        />
      )}
      {isKeyboardVisible && (
        <PillButton label={t('common.done')} onPress={() => Keyboard.dismiss()} />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <NoteInputs text={text} onChange={saveText} />
      <NoteSaveStatus savedAt={savedAt} hasFailed={hasSaveFailed} onRetry={() => saveText(text)} />
    </Screen>
  );
}
