import { act, fireEvent, screen } from '@testing-library/react-native';

import { addWaterEntry } from '@/storage/nutrition/waterEntries';

import { decodeText } from '../support/readExport';
import { pressControl, renderApp } from '../support/renderApp';

async function renderExport() {
  const { services } = await renderApp({
    path: '/export',
    arrange: (store) => addWaterEntry(store, { date: '2027-01-22', amountMl: 330 }),
  });
  return services.fileSharing;
}

/** Runs no timer, so the export stays on its first page. */
function pressWithoutWaiting(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

const finishExport = () => act(() => jest.advanceTimersByTimeAsync(1000));

it('shares a dated file in the chosen format', async () => {
  const { lastSharedFile } = await renderExport();
  await pressControl('One file (JSON)', 'radio');

  await pressControl('Export and share');
  await finishExport();

  const { fileName, mimeType, bytes } = lastSharedFile.getValue()!;
  expect([fileName, mimeType]).toEqual(['rundum-2027-01-22.json', 'application/json']);
  expect(JSON.parse(decodeText(bytes)).tables.water_entries).toMatchObject([{ amountMl: 330 }]);
});

it('shows progress until the file is shared', async () => {
  await renderExport();

  pressWithoutWaiting('Export and share');
  expect(screen.getByRole('progressbar', { name: 'Creating your file' })).toBeOnTheScreen();

  await finishExport();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it.each(['none', 'write', 'share'] as const)(
  'removes the temporary file when the failure is "%s"',
  async (failureKind) => {
    const { failure, temporaryFileCount } = await renderExport();
    const actualCounts: number[] = [];
    temporaryFileCount.subscribe((count) => actualCounts.push(count));
    failure.setValue(failureKind);

    await pressControl('Export and share');
    await finishExport();

    expect(actualCounts).toEqual([1, 0]);
  },
);

it.each(['Cancel export', 'Back'])('shares nothing after %s', async (controlName) => {
  const { lastSharedFile, temporaryFileCount } = await renderExport();
  pressWithoutWaiting('Export and share');

  pressWithoutWaiting(controlName);
  await finishExport();

  expect([lastSharedFile.getValue(), temporaryFileCount.getValue()]).toEqual([null, 0]);
});

it('shares the file on a retry after a failure', async () => {
  const { failure, lastSharedFile } = await renderExport();
  failure.setValue('write');
  await pressControl('Export and share');
  failure.setValue('none');

  await pressControl('Try again');
  await finishExport();

  expect(lastSharedFile.getValue()?.fileName).toBe('rundum-2027-01-22.zip');
});
