import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NoteList } from '@/components/notes/NoteList';
import { openNote } from '@/components/notes/openNote';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useNotesSession } from '@/context/notes';
import { useServices } from '@/context/services';
import { useNotes } from '@/hooks/notes/useNotes';

export default function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { lock } = useNotesSession();
  const notes = useNotes();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  function openNewNote(): void {
    setQuery('');
    openNote(createId());
  }

  const header = (
    <ScreenHeader title={t('notes.title')}>
      <IconButton
        icon="lock-open-outline"
        variant="circle"
        accessibilityLabel={t('notes.lock')}
        onPress={lock.lockNotes}
      />
    </ScreenHeader>
  );

  if (notes.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button icon="add" label={t('notes.newNote')} onPress={openNewNote} />}
      >
        <EmptyState
          size="screen"
          icon="document-text"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        />
      </Screen>
    );
  }

  const footer = (
    <View className="flex-row gap-2">
      <SearchField
        accessibilityLabel={t('notes.search')}
        value={query}
        onChange={setQuery}
        className="flex-1"
      />
      <Button
        icon="add"
        shape="capsule"
        label={t('notes.new')}
        accessibilityLabel={t('notes.newNote')}
        onPress={openNewNote}
        className="min-w-24"
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <NoteList notes={notes} query={deferredQuery} />
    </Screen>
  );
}
