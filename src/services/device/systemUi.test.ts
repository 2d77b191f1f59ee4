import { Linking } from 'react-native';

import { createDeviceSystemUi } from './systemUi';

it('reports a link that no app can open', async () => {
  const error = new Error('no activity found');
  jest.spyOn(Linking, 'openURL').mockRejectedValue(error);

  const reportedError = await new Promise((resolve) =>
    createDeviceSystemUi(resolve).openUrl('https://example.test'),
  );

  expect(reportedError).toBe(error);
});
