import { createHealthConnection } from './connection';
import { addManualSample } from './manualSamples';
import { createHealthFixture } from '../../../__tests__/support/createHealthFixture';
import { createWeightInput } from '../../../__tests__/support/healthSamples';

/** Connected, with a cached weight of 80 kg and a manual one of 79 kg. */
async function createConnectedFixture() {
  const fixture = await createHealthFixture();
  const connection = createHealthConnection(fixture.services, fixture.store, fixture.cache);
  fixture.setDays({ '2027-01-22': { weight: 80 } });
  addManualSample(fixture.store, createWeightInput(79));
  await connection.connectPlatform();
  await connection.refreshSamples();
  return { ...fixture, ...connection };
}

describe('refreshSamples', () => {
  it('keeps the cache when a read fails', async () => {
    const { source, refreshSamples, listValues } = await createConnectedFixture();
    source.readResult.setValue('failure');

    await refreshSamples();

    expect(listValues('weight')).toEqual([80, 79]);
  });

  it('reads nothing while disconnected', async () => {
    const { disconnectPlatform, refreshSamples, listValues } = await createConnectedFixture();
    disconnectPlatform();

    await refreshSamples();

    expect(listValues('weight')).toEqual([79]);
  });

  it('opens a cache that failed to open at startup', async () => {
    const { services, store, setDays, listValues } = await createConnectedFixture();
    setDays({ '2027-01-22': { steps: 8000 } });

    await createHealthConnection(services, store, null).refreshSamples();

    expect(listValues('steps')).toEqual([8000]);
  });

  it('clears a cache that could not be opened when the user disconnected', async () => {
    const { services, store, refreshSamples, listValues } = await createConnectedFixture();
    createHealthConnection(services, store, null).disconnectPlatform();

    await refreshSamples();

    expect(listValues('weight')).toEqual([79]);
  });
});

describe('isBackingOff', () => {
  it.each([
    [1, 0, false],
    [2, 0, true],
    [2, 61, false],
    [3, 61, true],
  ])('after %d failures and %d seconds is %s', async (failureCount, seconds, expected) => {
    const { services, source, refreshSamples, isBackingOff } = await createConnectedFixture();
    source.readResult.setValue('failure');

    for (let attempt = 0; attempt < failureCount; attempt++) await refreshSamples();
    services.clock.setTime(services.clock.getTime() + seconds * 1000);

    expect(isBackingOff()).toBe(expected);
  });
});

describe('disconnectPlatform', () => {
  it('clears the platform samples and keeps the manual entries', async () => {
    const { disconnectPlatform, listValues } = await createConnectedFixture();

    disconnectPlatform();

    expect(listValues('weight')).toEqual([79]);
  });

  it('discards the result of a running read', async () => {
    const { source, refreshSamples, disconnectPlatform, listValues } =
      await createConnectedFixture();
    source.readWorkouts = async () => {
      disconnectPlatform();
      return [];
    };

    await refreshSamples();

    expect(listValues('weight')).toEqual([79]);
  });
});
