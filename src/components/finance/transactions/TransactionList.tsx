import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type SectionList } from 'react-native';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import type { Transaction, TransactionDay } from '@/domain/transactions';
import type { TransactionFilter } from '@/domain/transactionSearch';
import { useTransactionSearch } from '@/hooks/finance/useTransactionSearch';
import { useFormatter } from '@/hooks/useFormatter';

import { TransactionRow } from './TransactionRow';

function DayHeader({ day }: { day: TransactionDay }): ReactElement {
  const { formatRelativeDate, formatSignedMoney } = useFormatter();
  return (
    <View accessible role="heading" className="flex-row items-baseline gap-3 px-4 py-2">
      <Text variant="caption" color="muted" className="flex-1">
        {formatRelativeDate(day.date, 'medium')}
      </Text>
      <Text variant="detail" weight="semibold" color="muted" isTabular>
        {formatSignedMoney(day.balanceCents)}
      </Text>
    </View>
  );
}

interface Props {
  filter: TransactionFilter;
  emptyState: ReactElement;
}

/** The matches of `filter` by day. Older days load as the list scrolls. */
export function TransactionList({ filter, emptyState }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatter();
  const { days, totals, loadMore } = useTransactionSearch(filter);
  const sections = useMemo(
    () => days.map((day) => ({ key: day.date, day, data: day.transactions })),
    [days],
  );
  const listRef = useRef<SectionList<Transaction, { day: TransactionDay }>>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  return (
    <CardSectionList
      ref={listRef}
      sections={sections}
      keyExtractor={(transaction) => transaction.id}
      windowSize={7}
      onEndReached={loadMore}
      ListHeaderComponent={
        totals && days.length > 0 ? (
          <View accessible className="px-4 py-2">
            <Figure
              value={formatSignedMoney(totals.incomeCents - totals.expenseCents)}
              description={t('finance.transactions.count', { count: totals.transactionCount })}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => <DayHeader day={section.day} />}
      renderRow={(transaction) => <TransactionRow transaction={transaction} />}
    />
  );
}
