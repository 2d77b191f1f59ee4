import { useState, type ReactElement } from 'react';

import { ExpensePage } from './ExpensePage';
import type { PageProps } from './pageProps';
import { TodayPage } from './TodayPage';
import { WatchNotice } from './WatchNotice';

function WaterPage({ summary, totals, formatter, onAdd }: PageProps): ReactElement {
  return (
    <>
      <div className="watch-figure">{formatter.formatVolume(totals.waterMl)}</div>
      {summary.quickWaterAmountsMl.map((amountMl) => (
        <button
          key={amountMl}
          className="watch-water"
          onClick={() => onAdd({ kind: 'water', amountMl })}
        >
          +{formatter.formatVolume(amountMl)}
        </button>
      ))}
    </>
  );
}

function FoodPage({
  summary,
  formatter: { formatNumber },
  getText,
  onAdd,
}: PageProps): ReactElement {
  return (
    <>
      {summary.foods.length === 0 && (
        <WatchNotice
          icon="restaurant"
          title={getText('No foods yet')}
          message={getText('Foods you log on your iPhone appear here.')}
        />
      )}
      {summary.foods.map((food) => (
        <button key={food.id} className="watch-food" onClick={() => onAdd({ kind: 'food', food })}>
          <span>{food.name}</span>
          <small>{`${formatNumber(food.amountG, 1)} g · ${formatNumber(food.kcal)} kcal`}</small>
        </button>
      ))}
    </>
  );
}

const PAGES = [
  { title: 'Today', Content: TodayPage },
  { title: 'Water', Content: WaterPage },
  { title: 'Food', Content: FoodPage },
  { title: 'Expense', Content: ExpensePage },
] as const;

interface Props extends PageProps {
  time: string;
  statusText: string;
}

/** The page dots are buttons, because a mouse cannot swipe. */
export function WatchPages({ time, statusText, ...pageProps }: Props): ReactElement {
  const [selectedPage, setSelectedPage] = useState<(typeof PAGES)[number]>(PAGES[0]);
  return (
    <>
      <div className="watch-header">
        <span className="watch-title">{pageProps.getText(selectedPage.title)}</span>
        <span>{time}</span>
      </div>
      <div key={selectedPage.title} className="watch-content">
        <selectedPage.Content {...pageProps} />
        {statusText && <small>{statusText}</small>}
      </div>
      <div className="watch-dots">
        {PAGES.map((page) => (
          <button
            key={page.title}
            aria-label={`${page.title} page`}
            aria-pressed={page === selectedPage}
            onClick={() => setSelectedPage(page)}
          />
        ))}
      </div>
    </>
  );
}
