export const PlanCard = (_props: { date: string }): null => null; // SLOT
