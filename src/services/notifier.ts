export type Notifier = object; // SLOT
