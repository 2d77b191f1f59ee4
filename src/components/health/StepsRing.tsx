export const StepsRing = (_props: { date: string }): null => null; // SLOT
