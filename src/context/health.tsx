import type { PropsWithChildren, ReactNode } from 'react';

export const HealthProvider = ({ children }: PropsWithChildren): ReactNode => children; // SLOT
