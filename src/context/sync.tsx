import type { PropsWithChildren, ReactNode } from 'react';

export const SyncProvider = ({ children }: PropsWithChildren): ReactNode => children; // SLOT
