import './watch.css';

import { useState, type ReactElement } from 'react';

import { createNumberFormatter, type NumberFormatter } from '@/domain/format/numbers';
import { createDefaultProfile } from '@/domain/profile';
import type { EntryContent, WatchSummary } from '@/domain/watch/messages';

import { calculateWatchTotals } from '../../fakes/FakeWatch';
import { useClockReading, useFakeValue, type ControlsProps } from '../controls';
import { getWatchTexts } from './texts';
import { WatchNotice } from './WatchNotice';
import { WatchPages } from './WatchPages';

function formatContent(content: EntryContent, formatter: NumberFormatter): string {
  if (content.kind === 'water') return `+${formatter.formatVolume(content.amountMl)}`;
  return content.kind === 'food' ? content.food.name : formatter.formatMoney(content.amountCents);
}

function SyncedScreen({
  services: { clock, watchTransport },
  summary,
}: ControlsProps & { summary: WatchSummary }): ReactElement {
  const { watch, logOnWatch } = watchTransport;
  const { pendingEntries, rejectedEntries } = useFakeValue(watch.state);
  const { date: today, time } = useClockReading(clock);
  const [confirmedContent, setConfirmedContent] = useState<EntryContent | null>(null);

  const { settings } = summary;
  const texts = getWatchTexts(settings.localeTag);
  const formatter = createNumberFormatter(settings.localeTag, { ...settings, unitWeight: 'kg' });
  const [rejectedEntry] = rejectedEntries;

  function getStatusText(): string {
    if (pendingEntries.length > 0) return texts.getWaitingText(pendingEntries.length);
    return summary.date === today ? '' : texts.getText('Not synced today');
  }

  function addEntry(content: EntryContent): void {
    logOnWatch(content);
    setConfirmedContent(content);
  }

  return (
    <>
      <WatchPages
        {...texts}
        summary={summary}
        totals={calculateWatchTotals(summary, today, pendingEntries)}
        formatter={formatter}
        time={time}
        statusText={getStatusText()}
        onAdd={addEntry}
      />
      {rejectedEntry && (
        <div className="watch-overlay">
          <WatchNotice
            icon="warning"
            color="warning"
            title={formatContent(rejectedEntry.content, formatter)}
            message={texts.getText('Not saved. Enter it on your iPhone.')}
          />
          <button onClick={() => watch.dismissRejectedEntry(rejectedEntry.id)}>
            {texts.getText('OK')}
          </button>
        </div>
      )}
      {confirmedContent && (
        <div
          className="watch-overlay watch-confirmation"
          onAnimationEnd={() => setConfirmedContent(null)}
        >
          <WatchNotice
            icon="checkmark"
            title={formatContent(confirmedContent, formatter)}
            message={texts.getText('Added')}
          />
        </div>
      )}
    </>
  );
}

/** An HTML imitation of the SwiftUI app in targets/watch. */
export function WatchScreen({ services }: ControlsProps): ReactElement {
  const { summary } = useFakeValue(services.watchTransport.watch.state);
  const { getText } = getWatchTexts(createDefaultProfile(services.getLocale()).language);
  return (
    <div className="watch">
      {summary ? (
        <SyncedScreen services={services} summary={summary} />
      ) : (
        <WatchNotice
          icon="phone-portrait-outline"
          title={getText('Open Rundum on your iPhone')}
          message={getText('Your day will then appear here.')}
        />
      )}
    </div>
  );
}
