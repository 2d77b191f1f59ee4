export const finance = {
  categoryNames: {
    food: 'Food',
    transport: 'Transport',
    leisure: 'Leisure',
    housing: 'Housing',
    health: 'Health',
    eatingOut: 'Eating out',
    shopping: 'Shopping',
    subscriptions: 'Subscriptions',
    insurance: 'Insurance',
    travel: 'Travel',
    otherExpenses: 'Other',
    salary: 'Salary',
    gifts: 'Gifts',
    refunds: 'Refunds',
    otherIncome: 'Other income',
  },
  unknownCategory: 'Unknown category',
  validation: {
    categoryRequired: 'Choose a category',
    duplicateName: 'A category with this name already exists',
  },
};
