export const today = {
  food: 'Food',
  addFood: 'Add food',
  ringLabel: '{{name}}: {{value}} of {{target}}',
};
