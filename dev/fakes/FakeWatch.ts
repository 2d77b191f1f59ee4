import { toLocalDate, toLocalTime } from '@/domain/dates';
import { sumNutrients } from '@/domain/nutrition';
import { sumVolumesMl } from '@/domain/units';
import {
  MAX_ENTRIES_PER_MESSAGE,
  type EntryContent,
  type PhoneMessage,
  type QuickEntry,
  type WatchMessage,
  type WatchSummary,
  type WatchTotals,
} from '@/domain/watch/messages';
import type { Clock } from '@/services/clock';

import type { FakeDevice } from './FakeDevice';
import { createPersistentFakeState, type FakeState } from './FakeState';

interface WatchState {
  pendingEntries: QuickEntry[];
  rejectedEntries: QuickEntry[];
  summary: WatchSummary | null;
  lastSequence: number;
}

/** Stands in for targets/watch/Core/WatchState.swift. */
export interface FakeWatch {
  state: FakeState<WatchState>;
  addEntry: (content: EntryContent) => void;
  createMessage: () => string;
  applyMessage: (json: string) => void;
  dismissRejectedEntry: (id: string) => void;
}

const EMPTY_TOTALS: WatchTotals = { kcal: 0, proteinG: 0, waterMl: 0, steps: null };

/** The phone's totals, if they are for `today`, plus the pending entries of that date. */
export function calculateWatchTotals(
  summary: WatchSummary,
  today: string,
  pendingEntries: readonly QuickEntry[],
): WatchTotals {
  const totals = summary.date === today ? summary.totals : EMPTY_TOTALS;
  const contents = pendingEntries
    .filter(({ date }) => date === today)
    .map(({ content }) => content);
  const foods = contents.flatMap((content) => (content.kind === 'food' ? content.food : []));
  const amountsMl = contents.flatMap((content) =>
    content.kind === 'water' ? content.amountMl : [],
  );
  return {
    ...sumNutrients([totals, ...foods]),
    waterMl: totals.waterMl + sumVolumesMl(amountsMl, summary.settings.unitVolume),
    steps: totals.steps,
  };
}

export function createFakeWatch(device: FakeDevice, clock: Clock): FakeWatch {
  const state = createPersistentFakeState<WatchState>(device, 'watchState', {
    pendingEntries: [],
    rejectedEntries: [],
    summary: null,
    lastSequence: 0,
  });

  function updateState(changes: Partial<WatchState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  function addEntry(content: EntryContent): void {
    const { pendingEntries, lastSequence } = state.getValue();
    const createdAt = clock.getTime();
    const entry: QuickEntry = {
      id: crypto.randomUUID(),
      sequence: lastSequence + 1,
      date: toLocalDate(createdAt),
      time: toLocalTime(createdAt),
      createdAt,
      content,
    };
    updateState({ pendingEntries: [...pendingEntries, entry], lastSequence: entry.sequence });
  }

  function createMessage(): string {
    const entries = state.getValue().pendingEntries.slice(0, MAX_ENTRIES_PER_MESSAGE);
    return JSON.stringify({ entries } satisfies WatchMessage);
  }

  function applyMessage(json: string): void {
    const { receipts, summary } = JSON.parse(json) as PhoneMessage;
    const { pendingEntries, rejectedEntries } = state.getValue();
    const statuses = new Map(receipts.map(({ id, status }) => [id, status]));
    const newRejectedEntries = pendingEntries.filter(({ id }) => statuses.get(id) === 'rejected');
    updateState({
      summary,
      pendingEntries: pendingEntries.filter(({ id }) => !statuses.has(id)),
      rejectedEntries: [...rejectedEntries, ...newRejectedEntries],
    });
  }

  function dismissRejectedEntry(id: string): void {
    const { rejectedEntries } = state.getValue();
    updateState({ rejectedEntries: rejectedEntries.filter((entry) => entry.id !== id) });
  }

  return { state, addEntry, createMessage, applyMessage, dismissRejectedEntry };
}
