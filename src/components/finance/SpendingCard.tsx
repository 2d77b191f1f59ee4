export const SpendingCard = (_props: { date: string }): null => null; // SLOT
