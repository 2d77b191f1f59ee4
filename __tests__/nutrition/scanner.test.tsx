import { screen } from '@testing-library/react-native';

import type { CameraPermission } from '@/services/camera';
import { listRankedFoods } from '@/storage/nutrition/foods';

import { addTestFood } from '../support/foods';
import { pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

const SAVED_BARCODE = '0737628064502';
const HINT = 'Hold the barcode inside the frame';

/** Offline, with one saved food that has `SAVED_BARCODE`. */
async function renderScanner(permission: CameraPermission = 'granted') {
  const { services, store } = await renderApp({
    path: '/scanner',
    arrange: (store, { camera, networkStatus }) => {
      camera.permission.setValue(permission);
      networkStatus.setOnline(false);
      addTestFood(store, { name: 'Rice noodles', barcode: SAVED_BARCODE, source: 'lookup' });
    },
  });
  const scanBarcode = (text: string) => runAndFlush(() => services.camera.scanBarcode(text));
  return { services, store, scanBarcode };
}

const advanceTime = (durationMs: number) => runAndFlush(() => jest.advanceTimersByTime(durationMs));

it('logs the saved food for the 12-digit form of its barcode', async () => {
  const { store, scanBarcode } = await renderScanner();

  await scanBarcode('737628064502');
  await pressControl('Add to lunch');

  expect(listRankedFoods(store)).toMatchObject([{ name: 'Rice noodles', useCount: 1 }]);
});

it('plays one haptic for the repeated detections of a scan', async () => {
  const { services, scanBarcode } = await renderScanner();

  await scanBarcode(SAVED_BARCODE);

  const haptics = services.systemUi.calls.getValue().filter((call) => call.startsWith('haptic'));
  expect(haptics).toEqual(['haptic success']);
});

it('does not reopen the sheet while the barcode stays in view', async () => {
  const { scanBarcode } = await renderScanner();
  await scanBarcode(SAVED_BARCODE);
  await pressControl('Close');

  await advanceTime(1000);
  await scanBarcode(SAVED_BARCODE);
  await advanceTime(1000);
  await scanBarcode(SAVED_BARCODE);

  expect(screen.queryByText('Rice noodles')).toBeNull();
});

it('scans a barcode again after it was out of view', async () => {
  const { scanBarcode } = await renderScanner();
  await scanBarcode(SAVED_BARCODE);
  await pressControl('Close');

  await advanceTime(2000);
  await scanBarcode(SAVED_BARCODE);

  expect(screen.getByText('Rice noodles')).toBeOnTheScreen();
});

it('links the licence of a saved catalog food', async () => {
  const { services, scanBarcode } = await renderScanner();
  await scanBarcode(SAVED_BARCODE);

  await pressControl('Licence: ODbL', 'link');

  expect(services.systemUi.calls.getValue()).toContain(
    'open https://opendatacommons.org/licenses/odbl/1-0/',
  );
});

it('looks up a typed number without camera access', async () => {
  await renderScanner('blocked');
  await pressControl('Type the number');

  await typeText('Barcode number', '7 37628 06450 2');
  await pressControl('Look up');

  expect(await screen.findByText('Rice noodles')).toBeOnTheScreen();
});

it.each([
  ['undetermined', 'Continue'],
  ['denied', 'Allow camera'],
] as const)('asks for a permission that is %s', async (permission, buttonName) => {
  await renderScanner(permission);

  await pressControl(buttonName);

  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

it('starts a camera that failed before', async () => {
  const { services } = await renderScanner('undetermined');
  services.camera.isAvailable.setValue(false);
  await pressControl('Continue');
  services.camera.isAvailable.setValue(true);

  await pressControl('Try again');

  expect(screen.getByText(HINT)).toBeOnTheScreen();
});
