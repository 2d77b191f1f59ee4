import type { ReactElement } from 'react';

import { ControlGroup, StateCheckbox, StateSelect, type ControlsProps } from './controls';
import { PROMPT_ANSWERS } from '../fakes/FakeCamera';

/** The dev server's catalog has all of these but the last. */
const EXAMPLE_BARCODES = {
  'oat drink': '4001234567890',
  'EAN-8': '20000059',
  'UPC-A': '200000000066',
  'without nutrients': '2000000000046',
  unknown: '2000000000992',
};

export function CameraControls({ services: { camera } }: ControlsProps): ReactElement {
  return (
    <ControlGroup title="Camera" icon="barcode" hint="Open the scanner first" isInitiallyOpen>
      {Object.entries(EXAMPLE_BARCODES).map(([name, barcode]) => (
        <button key={barcode} title={barcode} onClick={() => camera.scanBarcode(barcode)}>
          Scan {name}
        </button>
      ))}
      <StateSelect
        label="Permission"
        options={['undetermined', ...PROMPT_ANSWERS]}
        state={camera.permission}
      />
      <StateSelect label="Prompt answer" options={PROMPT_ANSWERS} state={camera.promptAnswer} />
      <StateCheckbox label="Camera starts" state={camera.isAvailable} />
    </ControlGroup>
  );
}
