export const QuickExpenseButton = (_props: { date: string }): null => null; // SLOT
