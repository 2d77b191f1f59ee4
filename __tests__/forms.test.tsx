import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from './support/renderApp';

it('selects a prefilled number on focus, so that typing replaces it', async () => {
  await renderApp({ path: '/settings' });
  await pressControl(/^Calories/);
  const nativeInput = { setSelection: jest.fn() };

  fireEvent(screen.getByLabelText('Calories'), 'focus', { target: nativeInput });

  expect(nativeInput.setSelection).toHaveBeenCalledWith(0, 4);
});
