import type { ControlsProps } from './controls';

export const ReminderControls = (_props: ControlsProps): null => null; // SLOT
