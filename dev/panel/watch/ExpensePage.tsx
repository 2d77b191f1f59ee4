import Ionicons from '@expo/vector-icons/Ionicons';
import { useState, type ComponentProps, type ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import type { ExpenseCategory } from '@/domain/watch/messages';
import { SYMBOL_NAMES } from '@/domain/watch/symbols';

import { Keypad } from './Keypad';
import type { PageProps } from './pageProps';
import { WatchNotice } from './WatchNotice';

const ICONS_BY_SYMBOL_NAME = new Map(
  Object.entries(SYMBOL_NAMES).map(([icon, symbolName]) => [symbolName, icon as IconName]),
);

type CategoryButtonProps = ComponentProps<'button'> & { category: ExpenseCategory };

function CategoryButton({ category, ...buttonProps }: CategoryButtonProps): ReactElement {
  const icon = ICONS_BY_SYMBOL_NAME.get(category.symbolName);
  return (
    <button {...buttonProps}>
      <Ionicons name={icon} size={16} color="white" aria-hidden />
      {category.name}
    </button>
  );
}

export function ExpensePage(pageProps: PageProps): ReactElement {
  const { summary, formatter, getText, onAdd } = pageProps;
  const [amountCents, setAmountCents] = useState(0);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'keypad' | 'categories' | null>(null);
  const { categories } = summary;
  const category = categories.find(({ id }) => id === selectedCategoryId) ?? categories[0];

  function selectCategory(categoryId: string): void {
    setSelectedCategoryId(categoryId);
    setOpenSheet(null);
  }

  function saveExpense(categoryId: string): void {
    onAdd({ kind: 'expense', amountCents, categoryId });
    setAmountCents(0);
  }

  if (!category) {
    const message = getText('Add an expense category on your iPhone.');
    return <WatchNotice icon="pricetag" title={getText('No categories')} message={message} />;
  }
  if (openSheet === 'keypad') {
    return (
      <Keypad
        {...pageProps}
        amountCents={amountCents}
        onChange={setAmountCents}
        onDone={() => setOpenSheet(null)}
      />
    );
  }
  if (openSheet === 'categories') {
    return (
      <div className="watch-overlay watch-list">
        {categories.map((option) => (
          <CategoryButton
            key={option.id}
            category={option}
            onClick={() => selectCategory(option.id)}
          />
        ))}
      </div>
    );
  }
  return (
    <>
      <button className="watch-amount" onClick={() => setOpenSheet('keypad')}>
        {formatter.formatMoney(amountCents)}
      </button>
      <CategoryButton
        category={category}
        title={getText('Choose category')}
        onClick={() => setOpenSheet('categories')}
      />
      <button
        className="watch-primary"
        onClick={() => (amountCents === 0 ? setOpenSheet('keypad') : saveExpense(category.id))}
      >
        {getText(amountCents === 0 ? 'Enter amount' : 'Save')}
      </button>
    </>
  );
}
