import type { ControlsProps } from './controls';

export const CrashControls = (_props: ControlsProps): null => null; // SLOT
