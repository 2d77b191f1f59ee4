import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotesSession, useNotesStore } from '@/context/notes';
import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toast';
import type { Note, NoteText } from '@/domain/notes';
import { deleteNote, findNote, listNotes, saveNote } from '@/storage/notes/notes';

// Note text is held in component state and never in the query cache, so locking discards it.

/** Follows changes only while its screen is in front, so typing in the editor reloads nothing. */
export function useNotes(): Note[] {
  const store = useNotesStore();
  const [notes, setNotes] = useState(() => listNotes(store));
  useFocusEffect(
    useCallback(() => {
      const reloadNotes = (): void => setNotes(listNotes(store));
      reloadNotes();
      return store.subscribe(reloadNotes);
    }, [store]),
  );
  return notes;
}

interface NoteEditor {
  text: NoteText;
  /** Null for a note that is not stored. */
  savedAt: number | null;
  hasSaveFailed: boolean;
  /** Saves before it returns, so no keystroke is pending when the notes lock. */
  saveText: (text: NoteText) => void;
}

/** An unknown `id` is a new note. */
export function useNoteEditor(id: string): NoteEditor {
  const store = useNotesStore();
  const { unsavedTexts } = useNotesSession();
  const { crashReporter } = useServices();
  const [state, setState] = useState(() => {
    const note = findNote(store, id);
    return {
      text: unsavedTexts.get(id) ?? { title: note?.title ?? '', body: note?.body ?? '' },
      savedAt: note?.updatedAt ?? null,
      hasSaveFailed: unsavedTexts.has(id),
    };
  });

  function saveText(text: NoteText): void {
    try {
      const savedAt = saveNote(store, id, text)?.updatedAt ?? null;
      unsavedTexts.delete(id);
      setState({ text, savedAt, hasSaveFailed: false });
    } catch (error) {
      if (!unsavedTexts.has(id)) crashReporter.reportError(error);
      unsavedTexts.set(id, text);
      setState({ ...state, text, hasSaveFailed: true });
    }
  }

  return { ...state, saveText };
}

/** Returns whether the note was deleted. Its toast holds no note text, because it outlasts a lock. */
export function useDeleteNote(): (id: string) => boolean {
  const { t } = useTranslation();
  const store = useNotesStore();
  const { unsavedTexts } = useNotesSession();
  const { crashReporter } = useServices();
  const showToast = useShowToast();
  return (id) => {
    try {
      deleteNote(store, id);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('notes.deleteFailed') });
      return false;
    }
    unsavedTexts.delete(id);
    showToast({ message: t('notes.deleted') });
    return true;
  };
}
