import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/ListHeading';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/selectedDate';
import { groupNotesByPeriod, searchNotes, type Note } from '@/domain/notes';
import { useFormatter } from '@/hooks/useFormatter';

import { NoteRow } from './NoteRow';

export function NoteList({ notes, query }: { notes: Note[]; query: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const today = useToday();
  const matches = useMemo(() => searchNotes(notes, query), [notes, query]);
  const sections = useMemo(
    () =>
      groupNotesByPeriod(matches, today).map((group) => ({ key: group.period, data: group.notes })),
    [matches, today],
  );

  function formatPeriod(period: string): string {
    if (period === 'today') return t('common.today');
    return period === 'recent' ? t('notes.recent') : formatDatePart(period, 'monthAndYear');
  }

  return (
    <CardSectionList
      sections={sections}
      renderSectionHeader={({ section }) => <ListHeading title={formatPeriod(section.key)} />}
      renderRow={(note) => <NoteRow note={note} query={query} />}
      ListEmptyComponent={
        <EmptyState
          size="screen"
          icon="search"
          color="muted"
          title={t('notes.noResultsTitle')}
          message={t('notes.noResultsMessage')}
        />
      }
      ListFooterComponent={
        matches.length > 0 ? (
          <Text variant="detail" color="muted" className="pt-2 text-center">
            {t('notes.count', { count: matches.length })}
          </Text>
        ) : null
      }
    />
  );
}
