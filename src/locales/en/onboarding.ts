export const onboarding = {
  tagline: 'Food, health, money and goals.\nYour whole day in one calm place.',
  disclaimer: 'Rundum gives no medical or financial advice.',
  unitsMessage: 'These follow your region. You can change them in Settings at any time.',
  targetsTitle: 'Your daily targets',
  targetsMessage: 'They fill your four rings. The figures are examples, so set your own.',
};
