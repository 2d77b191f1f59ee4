export const water = {
  quickAdd: 'Add {{amount}} of water',
  other: 'Other',
  otherLabel: 'Other amount of water',
  addTitle: 'Add water',
  editTitle: 'Edit water',
  amount: 'Amount',
  logged: '{{amount}} of water added',
  deleted: '{{amount}} of water deleted',
};
