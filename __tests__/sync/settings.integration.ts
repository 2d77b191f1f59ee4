import { BUILT_IN_CATEGORIES } from '@/domain/categories';
import { DEFAULT_TARGETS, findTargets, FIRST_EFFECTIVE_DATE } from '@/domain/targets';
import { listCategories } from '@/storage/finance/categories';
import { addWaterEntry } from '@/storage/nutrition/waterEntries';
import { findProfile } from '@/storage/settings/profile';
import { listTargetHistory, saveTargets } from '@/storage/settings/targets';
import { findSettingsConflict, finishSettingsMerge } from '@/storage/sync/settingsMerge';
import { setSessionStatus } from '@/storage/sync/syncState';

import { createTestAccount } from '../../dev/server/testAccounts';
import { changeProfile } from '../support/changeProfile';
import {
  createPhone,
  createSignedInPhone,
  listServerChanges,
  SERVER_URL,
  signInAndSync,
  startPhoneSession,
  syncInOrder,
  type Phone,
} from '../support/server/phones';
import { listQueueRows } from '../support/syncedRows';

function setKcalTarget({ store }: Phone, effectiveDate: string, kcalTarget: number) {
  saveTargets(store, effectiveDate, { ...DEFAULT_TARGETS, kcalTarget });
}

function setCurrency({ store }: Phone, currency: string) {
  changeProfile(store, { currency });
}

function getKcalTarget({ store }: Phone, date = '2027-01-22') {
  return findTargets(listTargetHistory(store), date).kcalTarget;
}

const describeSettings = (phone: Phone) =>
  `${getKcalTarget(phone)} ${findProfile(phone.store)?.currency}`;

/** An account with 1,800 kcal in CHF, and a phone with the newer defaults: 2,000 kcal in EUR. */
async function createAccountAndNewPhone() {
  const account = await createTestAccount(SERVER_URL);
  const oldPhone = await createSignedInPhone(account, '2027-01-20T09:00:00');
  setKcalTarget(oldPhone, FIRST_EFFECTIVE_DATE, 2400);
  setKcalTarget(oldPhone, '2027-01-15', 1800);
  setCurrency(oldPhone, 'CHF');
  await oldPhone.runSync();
  return { account, oldPhone, newPhone: await createPhone() };
}

describe('a phone without entries', () => {
  it("takes the account's profile and targets", async () => {
    const { account, oldPhone, newPhone } = await createAccountAndNewPhone();
    setKcalTarget(newPhone, '2027-01-22', 2100);

    await signInAndSync(newPhone, account);
    await oldPhone.runSync();

    expect([oldPhone, newPhone].map(describeSettings)).toEqual(['1800 CHF', '1800 CHF']);
  });

  it('has each built-in category once', async () => {
    const { account, newPhone } = await createAccountAndNewPhone();

    await signInAndSync(newPhone, account);

    expect(listCategories(newPhone.store)).toHaveLength(BUILT_IN_CATEGORIES.length);
  });

  it('gives its settings to an account that has none', async () => {
    const account = await createTestAccount(SERVER_URL);
    const phone = await createPhone();
    setKcalTarget(phone, FIRST_EFFECTIVE_DATE, 2100);

    await signInAndSync(phone, account);

    expect(await listServerChanges(account, 'daily_targets')).toMatchObject([
      { payload: { kcalTarget: 2100 } },
    ]);
  });

  it('asks about a target that was changed between the sign-in and the first pull', async () => {
    const { account, newPhone } = await createAccountAndNewPhone();
    await startPhoneSession(newPhone, account);
    newPhone.setTime('2027-01-22T15:00:00');
    setKcalTarget(newPhone, '2027-01-22', 2100);

    await newPhone.runSync();

    expect(findSettingsConflict(newPhone.store)?.phone.kcalTarget).toBe(2100);
  });
});

describe('a phone with entries', () => {
  async function signInWithEntry() {
    const phones = await createAccountAndNewPhone();
    addWaterEntry(phones.newPhone.store, { date: '2027-01-10', amountMl: 250 });
    await signInAndSync(phones.newPhone, phones.account);
    return phones;
  }

  it('asks when the settings differ', async () => {
    const { newPhone } = await signInWithEntry();

    expect(findSettingsConflict(newPhone.store)).toMatchObject({
      phone: { kcalTarget: 2000, currency: 'EUR' },
      account: { kcalTarget: 1800, currency: 'CHF' },
    });
  });

  it('backs up its entries but changes no settings before the answer', async () => {
    const { account, oldPhone, newPhone } = await signInWithEntry();

    await syncInOrder(newPhone, oldPhone);

    expect(await listServerChanges(account, 'water_entries')).toHaveLength(1);
    expect([oldPhone, newPhone].map(describeSettings)).toEqual(['1800 CHF', '2000 EUR']);
  });

  it.each([
    ['account', '1800 CHF'],
    ['phone', '2000 EUR'],
  ] as const)(
    'applies the settings of the %s everywhere once they are chosen',
    async (source, expected) => {
      const { oldPhone, newPhone } = await signInWithEntry();

      finishSettingsMerge(newPhone.store, source);
      await syncInOrder(newPhone, oldPhone);

      expect([oldPhone, newPhone].map(describeSettings)).toEqual([expected, expected]);
    },
  );

  it("leaves the account's targets on the days before its own first entry", async () => {
    const { newPhone } = await signInWithEntry();

    finishSettingsMerge(newPhone.store, 'phone');

    expect(['2027-01-09', '2027-01-10'].map((date) => getKcalTarget(newPhone, date))).toEqual([
      2400, 2000,
    ]);
  });

  it('does not ask when the settings are equal', async () => {
    const { account, newPhone } = await createAccountAndNewPhone();
    addWaterEntry(newPhone.store, { date: '2027-01-22', amountMl: 250 });
    setKcalTarget(newPhone, FIRST_EFFECTIVE_DATE, 1800);
    setCurrency(newPhone, 'CHF');

    await signInAndSync(newPhone, account);

    expect(findSettingsConflict(newPhone.store)).toBeNull();
    expect(listQueueRows(newPhone.store)).toEqual([]);
  });
});

it('keeps a target that was changed while the session was expired, without asking', async () => {
  const { account, oldPhone } = await createAccountAndNewPhone();
  setSessionStatus(oldPhone.store, 'expired');
  setKcalTarget(oldPhone, '2027-01-20', 1700);

  await signInAndSync(oldPhone, account);

  expect(getKcalTarget(await createSignedInPhone(account))).toBe(1700);
});
