import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { waterEntries } from '@/storage/schema';

import { connectWatch } from './connectWatch';
import { ENGLISH, startPhone } from '../../../__tests__/support/watch';

const SEED = 20_270_122;

/** The real phone side and a fake watch, on a link that delivers only when told to. */
class Simulation {
  private phone!: Awaited<ReturnType<typeof startPhone>>;
  private readonly watchMessages: string[] = [];
  private readonly phoneMessages: string[] = [];
  readonly loggedAmountsMl: number[] = [];
  disconnectPhone = () => {};

  /** Starts both devices from what they have stored. */
  async restartDevices() {
    this.disconnectPhone();
    await this.phone?.services.databases.flushWrites();
    this.phone = await startPhone(this.phone?.device);
    const { services, stores, transport } = this.phone;
    transport.isInRange.setValue(false);
    transport.lastPhoneMessage.subscribe((json) => this.phoneMessages.push(json!));
    this.disconnectPhone = connectWatch(services, stores, ENGLISH);
  }

  /** Each entry has its own amount, which identifies it on the phone. */
  addEntry() {
    const amountMl = this.loggedAmountsMl.length + 1;
    this.loggedAmountsMl.push(amountMl);
    this.phone.transport.watch.addEntry({ kind: 'water', amountMl });
    this.resendEntries();
  }

  addInvalidEntry() {
    this.phone.transport.watch.addEntry({ kind: 'water', amountMl: 4200 });
    this.resendEntries();
  }

  resendEntries() {
    this.watchMessages.push(this.phone.transport.watch.createMessage());
  }

  deliverToPhone(age: number) {
    const json = pickMessage(this.watchMessages, age);
    if (json) this.phone.transport.receiveMessage(json);
  }

  deliverToFailingPhone(age: number) {
    this.phone.services.databases.failure.setValue('write');
    this.deliverToPhone(age);
    this.phone.services.databases.failure.setValue('none');
  }

  deliverToWatch(age: number) {
    const json = pickMessage(this.phoneMessages, age);
    if (json) this.phone.transport.watch.applyMessage(json);
  }

  async exchangeMessagesReliably() {
    await this.restartDevices();
    this.resendEntries();
    this.deliverToPhone(0);
    this.deliverToWatch(0);
  }

  listStoredAmountsMl() {
    const rows = this.phone.store.database
      .select()
      .from(waterEntries)
      .orderBy(sql`rowid`)
      .all();
    return rows.map(({ amountMl }) => amountMl);
  }

  listPendingEntries() {
    return this.phone.transport.watch.state.getValue().pendingEntries;
  }
}

/** Age 0 is the newest. Picking any message ever sent drops, repeats and reorders them. */
function pickMessage(messages: string[], age: number) {
  return messages.at(-1 - (age % messages.length));
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'addEntry',
    'addInvalidEntry',
    'resendEntries',
    'deliverToPhone',
    'deliverToFailingPhone',
    'deliverToWatch',
    'disconnectPhone',
    'restartDevices',
  ),
  age: fc.nat(20),
});

it('applies each entry once and in order despite lost, repeated and reordered messages and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = new Simulation();
    await simulation.restartDevices();
    for (const { action, age } of steps) await simulation[action](age);

    await simulation.exchangeMessagesReliably();
    simulation.disconnectPhone();

    expect(simulation.listStoredAmountsMl()).toEqual(simulation.loggedAmountsMl);
    expect(simulation.listPendingEntries()).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});
