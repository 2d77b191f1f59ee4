import { addWaterEntry, listWaterEntries } from '@/storage/nutrition/waterEntries';
import { saveProfile } from '@/storage/settings/profile';
import { eraseMainDatabase } from '@/storage/sync/erase';

import { connectWatch } from './connectWatch';
import { TODAY } from '../../../__tests__/support/dates';
import {
  createEntry,
  encodeMessage,
  ENGLISH,
  PROFILE,
  saveExpenseCategory,
  saveSteps,
  startPhone,
  WATER,
} from '../../../__tests__/support/watch';

let phone: Awaited<ReturnType<typeof startPhone>>;

beforeEach(async () => {
  phone = await startPhone();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const connectPhone = () => connectWatch(phone.services, phone.stores, ENGLISH);
const getWatchState = () => phone.transport.watch.state.getValue();
const countWaterEntries = () => listWaterEntries(phone.store, TODAY).length;
const advanceOneSecond = () => jest.advanceTimersByTime(1000);

describe('entries from the watch', () => {
  it('applies what arrived before the app started', () => {
    phone.transport.logOnWatch(WATER);

    connectPhone();

    expect(countWaterEntries()).toBe(1);
  });

  it('acknowledges an entry together with the new total', () => {
    connectPhone();

    phone.transport.logOnWatch(WATER);

    expect(getWatchState()).toMatchObject({
      pendingEntries: [],
      summary: { totals: { waterMl: 250 } },
    });
  });

  it('empties the inbox', () => {
    connectPhone();

    phone.transport.logOnWatch(WATER);

    expect(phone.transport.listMessages()).toEqual([]);
  });

  it('does not acknowledge an entry whose commit fails', () => {
    connectPhone();
    phone.services.databases.failure.setValue('write');

    phone.transport.logOnWatch(WATER);

    expect(getWatchState().pendingEntries).toHaveLength(1);
  });

  it('retries a failed commit within a minute', () => {
    connectPhone();
    phone.services.databases.failure.setValue('write');
    phone.transport.logOnWatch(WATER);
    phone.services.databases.failure.setValue('none');

    jest.advanceTimersByTime(60_000);

    expect(countWaterEntries()).toBe(1);
  });

  it('reports an invalid entry back to the watch', () => {
    connectPhone();

    phone.transport.logOnWatch({ ...WATER, amountMl: 4200 });

    expect(getWatchState()).toMatchObject({
      pendingEntries: [],
      rejectedEntries: [{ sequence: 1 }],
    });
  });

  it('applies a message that follows an unreadable one', () => {
    phone.transport.receiveMessage('{"entries": [');
    phone.transport.receiveMessage(encodeMessage(createEntry(1)));

    connectPhone();

    expect(countWaterEntries()).toBe(1);
  });
});

describe('summaries for the watch', () => {
  it.each([
    [
      'water',
      () => addWaterEntry(phone.store, { date: TODAY, amountMl: 330 }),
      { totals: { waterMl: 330 } },
    ],
    ['steps', () => saveSteps(phone.cache, 8000), { totals: { steps: 8000 } }],
    ['categories', () => saveExpenseCategory(phone.store), { categories: [{ name: 'Market' }] }],
    [
      'currency',
      () => saveProfile(phone.store, { ...PROFILE, currency: 'CHF' }),
      { settings: { currency: 'CHF' } },
    ],
  ])('sends one after a change of %s', (_, changeData, expected) => {
    connectPhone();

    changeData();
    advanceOneSecond();

    expect(getWatchState().summary).toMatchObject(expected);
  });

  it('sends one for the new day after midnight', () => {
    addWaterEntry(phone.store, { date: TODAY, amountMl: 330 });
    connectPhone();

    phone.services.clock.setTime(Date.parse('2027-01-23T00:01:00'));

    expect(getWatchState().summary).toMatchObject({ date: '2027-01-23', totals: { waterMl: 0 } });
  });

  it('sends one for a burst of writes', () => {
    connectPhone();
    const sendMessage = jest.spyOn(phone.transport, 'sendMessage');

    for (const amountMl of [100, 200, 300]) addWaterEntry(phone.store, { date: TODAY, amountMl });
    advanceOneSecond();

    expect(sendMessage).toHaveBeenCalledTimes(1);
  });

  it('sends none for a change that the watch does not show', () => {
    connectPhone();
    const sendMessage = jest.spyOn(phone.transport, 'sendMessage');

    saveProfile(phone.store, { ...PROFILE, theme: 'dark' });
    advanceOneSecond();

    expect(sendMessage).not.toHaveBeenCalled();
  });

  it('sends an unchanged one when the watch asks', () => {
    connectPhone();
    const sendMessage = jest.spyOn(phone.transport, 'sendMessage');

    phone.transport.receiveMessage(encodeMessage());

    expect(sendMessage).toHaveBeenCalledTimes(1);
  });

  it('sends none without a watch app', () => {
    jest.spyOn(phone.transport, 'isWatchAppInstalled').mockReturnValue(false);

    connectPhone();

    expect(phone.transport.lastPhoneMessage.getValue()).toBeNull();
  });

  it('retries a failed send within a minute', () => {
    jest.spyOn(phone.transport, 'sendMessage').mockImplementationOnce(() => {
      throw new Error('simulated session failure');
    });
    connectPhone();

    jest.advanceTimersByTime(60_000);

    expect(getWatchState().summary?.date).toBe(TODAY);
  });

  it('clears the watch when erasing all data ends the connection', () => {
    const disconnectPhone = connectPhone();

    eraseMainDatabase(phone.store);
    disconnectPhone();

    expect(getWatchState().summary).toBeNull();
  });
});
