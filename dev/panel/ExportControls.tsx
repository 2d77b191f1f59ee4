import { useEffect, type ReactElement } from 'react';

import { ControlGroup, StateSelect, useFakeValue, type ControlsProps } from './controls';
import { SHARING_FAILURES, type SharedFile } from '../fakes/FakeFileSharing';

function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser's download stands in for the share sheet. */
export function ExportControls({ services: { fileSharing } }: ControlsProps): ReactElement {
  const sharedFile = useFakeValue(fileSharing.lastSharedFile);
  useEffect(() => {
    if (sharedFile) downloadFile(sharedFile);
  }, [sharedFile]);

  return (
    <ControlGroup title="Export" icon="share" hint="Arrives as a download">
      <StateSelect label="Export failure" options={SHARING_FAILURES} state={fileSharing.failure} />
      <p>
        Last shared file <span>{sharedFile?.fileName}</span>
      </p>
      <p>
        Temporary files <span>{useFakeValue(fileSharing.temporaryFileCount)}</span>
      </p>
    </ControlGroup>
  );
}
