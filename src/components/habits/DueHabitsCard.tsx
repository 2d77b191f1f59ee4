export const DueHabitsCard = (_props: { date: string }): null => null; // SLOT
