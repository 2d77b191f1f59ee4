import type { ControlsProps } from './controls';

export const NotesControls = (_props: ControlsProps): null => null; // SLOT
