import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';

import { pressControl, renderApp } from '../support/renderApp';

/** A text gets a new props object whenever the component that shows it renders. */
const listTextProps = () => screen.UNSAFE_getAllByType(Text).map((text) => text.props);

it('re-renders only what shows water when water is logged', async () => {
  await renderApp({ scenario: 'demo' });
  const previousProps = new Set(listTextProps());

  await pressControl('Add 250 ml of water');

  const renderedTexts = listTextProps().filter((props) => !previousProps.has(props));
  expect(renderedTexts.map((props) => props.children)).toEqual([
    'Water',
    '1,750',
    '/ 2,500 ml',
    '250 ml of water added',
    'Undo',
  ]);
});
