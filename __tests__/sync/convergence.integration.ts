import fc from 'fast-check';

import { deriveRowId } from '@/domain/rows';
import { deleteRow, findRow, saveRow } from '@/storage/rows';
import { planItems } from '@/storage/schema';
import { signOut } from '@/sync/session';

import { setFailureMode } from '../../dev/server/devServerApi';
import { createTestAccount, type TestAccount } from '../../dev/server/testAccounts';
import { DEFAULT_NOW } from '../support/dates';
import {
  createSignedInPhone,
  SERVER_URL,
  startPhoneSession,
  type Phone,
} from '../support/server/phones';
import { listQueueRows, PLAN_ITEM, readSyncedTables } from '../support/syncedRows';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270122);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 20);
const PHONE_INDEXES = [0, 1, 2];
const START_TIME = Date.parse(DEFAULT_NOW);
/** Every phone can create every row, as with the derived ids of habit checks. */
const ROW_IDS = Array.from({ length: 12 }, (_, index) => deriveRowId('row', String(index))).sort();
/** Few and close offsets make equal versions likely. */
const CLOCK_OFFSETS_MS = [-86_400_000, -3_600_000, 0, 1, 2, 60_000, 3_600_000];

type Action =
  | { type: 'save'; id: string; title: string }
  | { type: 'delete'; id: string }
  | { type: 'setClock'; offsetMs: number }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'sync'; isResponseLost: boolean }
  | { type: 'signInAgain' };

type Step = [phoneIndex: number, action: Action];

const anyId = fc.constantFrom(...ROW_IDS);
const anyTitle = fc.nat(9999).map((number) => `Item ${number}`);
const anyAction: fc.Arbitrary<Action> = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('save'), id: anyId, title: anyTitle }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('delete'), id: anyId }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('setClock'),
      offsetMs: fc.constantFrom(...CLOCK_OFFSETS_MS),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }) },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('sync'), isResponseLost: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('signInAgain') }) },
);
const anySteps = fc.array(fc.tuple(fc.constantFrom(...PHONE_INDEXES), anyAction), {
  maxLength: 120,
  size: 'max',
});

/** Two rounds bring every change to every phone. */
const FINAL_STEPS = [...PHONE_INDEXES, ...PHONE_INDEXES].flatMap((phoneIndex): Step[] => [
  [phoneIndex, { type: 'setOnline', isOnline: true }],
  [phoneIndex, { type: 'sync', isResponseLost: false }],
]);

type ModelRow = { title: string; updatedAt: number } | 'deleted' | undefined;

function mergeRows(serverRow: ModelRow, phoneRow: ModelRow): ModelRow {
  if (serverRow === 'deleted' || phoneRow === 'deleted') return 'deleted';
  if (!serverRow || !phoneRow) return serverRow ?? phoneRow;
  return phoneRow.updatedAt > serverRow.updatedAt ? phoneRow : serverRow;
}

/** The documented rules, without a queue or a cursor. A lost response or a sign-in changes nothing. */
function predictRows(steps: Step[]) {
  const serverRows: Record<string, ModelRow> = {};
  const phones = PHONE_INDEXES.map(() => ({
    time: START_TIME,
    isOnline: true,
    rows: { ...serverRows },
  }));
  for (const [phoneIndex, action] of steps) {
    const phone = phones[phoneIndex]!;
    const { rows } = phone;
    if (action.type === 'setClock') phone.time = START_TIME + action.offsetMs;
    if (action.type === 'setOnline') phone.isOnline = action.isOnline;
    if (action.type === 'delete' && rows[action.id]) rows[action.id] = 'deleted';
    if (action.type === 'sync' && phone.isOnline) {
      for (const id of ROW_IDS) rows[id] = serverRows[id] = mergeRows(serverRows[id], rows[id]);
    }
    if (action.type === 'save') {
      const row = rows[action.id];
      if (row === 'deleted') continue;
      rows[action.id] = {
        title: action.title,
        updatedAt: Math.max(phone.time, (row?.updatedAt ?? 0) + 1),
      };
    }
  }
  return ROW_IDS.flatMap((id) => {
    const row = serverRows[id];
    return typeof row === 'object' ? [{ ...PLAN_ITEM, ...row, id }] : [];
  });
}

async function runAction(account: TestAccount, phone: Phone, action: Action) {
  switch (action.type) {
    case 'save':
      return saveRow(phone.store, planItems, { ...PLAN_ITEM, id: action.id, title: action.title });
    case 'delete':
      return (
        findRow(phone.store, planItems, action.id) && deleteRow(phone.store, planItems, action.id)
      );
    case 'setClock':
      return phone.setTime(new Date(START_TIME + action.offsetMs).toISOString());
    case 'setOnline':
      return phone.networkStatus.setOnline(action.isOnline);
    case 'sync':
      await setFailureMode(
        SERVER_URL,
        action.isResponseLost ? 'drop-after-commit' : 'none',
        account.email,
      );
      return phone.runSync();
    case 'signInAgain':
      await signOut(phone);
      return startPhoneSession(phone, account);
  }
}

it(
  'brings three phones to the rows that the rules predict',
  async () => {
    const property = fc.asyncProperty(anySteps, async (randomSteps) => {
      const steps = [...randomSteps, ...FINAL_STEPS];
      const account = await createTestAccount(SERVER_URL);
      const phones = await Promise.all(PHONE_INDEXES.map(() => createSignedInPhone(account)));

      for (const [phoneIndex, action] of steps)
        await runAction(account, phones[phoneIndex]!, action);

      const expected = { ...readSyncedTables(phones[0]!.store), plan_items: predictRows(steps) };
      for (const { store, crashReporter } of phones) {
        expect(readSyncedTables(store)).toEqual(expected);
        expect(listQueueRows(store)).toEqual([]);
        expect(crashReporter.errors.getValue()).toEqual([]);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
  },
  RUN_COUNT * 15_000,
);
