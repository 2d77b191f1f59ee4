export const HealthSummaryCards = (_props: { date: string }): null => null; // SLOT
