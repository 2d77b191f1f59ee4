import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryListCard } from '@/components/finance/categories/CategoryListCard';
import { CategorySheet } from '@/components/finance/categories/CategorySheet';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSheets } from '@/context/sheets';
import { TRANSACTION_KINDS, type TransactionKind } from '@/domain/transactions';
import { useCategories } from '@/hooks/finance/useCategories';

export default function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const [kind, setKind] = useState<TransactionKind>('expense');
  const categories = useCategories().filter((category) => category.kind === kind);
  const activeCategories = categories.filter((category) => !category.archived);
  const archivedCategories = categories.filter((category) => category.archived);
  return (
    <Screen
      header={
        <ScreenHeader title={t('finance.categories.title')}>
          <IconButton
            icon="add"
            variant="circle"
            accessibilityLabel={t('finance.categories.add')}
            onPress={() => openSheet(<CategorySheet kind={kind} />)}
          />
        </ScreenHeader>
      }
    >
      <SegmentedControl
        accessibilityLabel={t('finance.kind')}
        options={TRANSACTION_KINDS}
        getLabel={(option) => t(`finance.totals.${option}`)}
        value={kind}
        onChange={setKind}
      />
      {activeCategories.length > 0 ? (
        <CategoryListCard categories={activeCategories} />
      ) : (
        <Card>
          <EmptyState
            icon="pricetags"
            title={t('finance.categories.emptyTitle')}
            message={t('finance.categories.emptyMessage')}
          />
        </Card>
      )}
      {archivedCategories.length > 0 && (
        <Section
          title={t('finance.categories.archived')}
          footnote={t('finance.categories.archivedFootnote')}
        >
          <CategoryListCard categories={archivedCategories} />
        </Section>
      )}
    </Screen>
  );
}
