import { reach, type Schema } from 'yup';

import { createApiClient } from '@/api/client';
import { sendChanges, type Change } from '@/api/sync';
import { createCategorySchema } from '@/domain/categories';
import { createFoodSchema } from '@/domain/foodForms';
import { createGoalSchema } from '@/domain/goalForms';
import { habitSchema } from '@/domain/habits';
import { createPaymentSchema } from '@/domain/paymentForms';
import { planItemSchema } from '@/domain/plan';
import { enqueueAllRows, listPendingChanges } from '@/storage/sync/queue';
import { SYNCED_TABLES } from '@/storage/syncedTables';

import { seedHistory } from '../../dev/scenarios/seedHistory';
import { createTestAccount } from '../../dev/server/testAccounts';
import { createPhone, SERVER_URL } from '../support/server/phones';

const MAX_PROBED_LENGTH = 2000;
const paymentSchema = createPaymentSchema({ language: 'en', currency: 'EUR' });

/** An emoji is one code point, two UTF-16 units and four bytes, so it shows how each side counts. */
const createText = (length: number) => '🦷'.repeat(length);

function findMaxLength(fieldSchema: Schema) {
  let length = 1;
  while (length < MAX_PROBED_LENGTH && fieldSchema.isValidSync(createText(length + 1))) length++;
  return length;
}

let exampleChanges: Change[];
let token: string;

beforeAll(async () => {
  const { store } = await createPhone();
  seedHistory(store, { language: 'en', today: '2027-01-22', dayCount: 30, seed: 1 });
  enqueueAllRows(store);
  exampleChanges = SYNCED_TABLES.flatMap((table) => listPendingChanges(store, [table], 1));
  ({ token } = await createTestAccount(SERVER_URL));
});

it.each([
  ['plan_items', 'title', reach(planItemSchema, 'title')],
  ['foods', 'name', reach(createFoodSchema('en'), 'name')],
  ['foods', 'brand', reach(createFoodSchema('en'), 'brand')],
  ['food_entries', 'foodName', reach(createFoodSchema('en'), 'name')],
  ['transactions', 'note', reach(paymentSchema, 'note')],
  ['recurring_entries', 'note', reach(paymentSchema, 'note')],
  ['categories', 'name', reach(createCategorySchema([]), 'name')],
  ['goals', 'title', reach(createGoalSchema('en'), 'title')],
  ['goals', 'unit', reach(createGoalSchema('en'), 'unit')],
  ['habits', 'title', reach(habitSchema, 'title')],
])(
  'limits %s.%s to the same length in the form and on the server',
  async (table, field, fieldSchema) => {
    const example = exampleChanges.find((change) => change.table === table) as Change & {
      op: 'upsert';
    };
    const maxLength = findMaxLength(fieldSchema as Schema);
    const changes = [maxLength, maxLength + 1].map((length) => ({
      ...example,
      rowId: crypto.randomUUID(),
      payload: { ...example.payload, [field]: createText(length) },
    }));

    const results = await sendChanges(createApiClient(SERVER_URL, token), changes);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'rejected']);
  },
);
