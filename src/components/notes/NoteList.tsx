import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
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
    <SectionList
      sections={sections}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16 }}
      renderSectionHeader={({ section }) => (
        <View className="pb-2">
          <Section title={formatPeriod(section.key)} />
        </View>
      )}
      renderSectionFooter={() => <View className="h-3" />}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} count={section.data.length}>
          <NoteRow note={item} query={query} />
        </CardSegment>
      )}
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
          <Text variant="detail" color="muted" className="pb-4 pt-1 text-center">
            {t('notes.count', { count: matches.length })}
          </Text>
        ) : null
      }
    />
  );
}
