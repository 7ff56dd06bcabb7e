import { useState } from 'react';

import { browserFileAdapters } from '@/dev/fakes/browserFiles';
import { Select } from '@/dev/panel/controls';

const { mediaStore } = browserFileAdapters;

export function FilesSection() {
  const [failureMode, setFailureMode] = useState(mediaStore.failureMode);
  return (
    <fieldset>
      <legend>Files</legend>
      <Select
        label="Media store"
        options={[
          ['none', 'Works'],
          ['timeout', 'Times out'],
          ['refusal', 'Refuses'],
        ]}
        value={failureMode}
        onChange={(nextMode) => {
          mediaStore.failureMode = nextMode;
          setFailureMode(nextMode);
        }}
      />
    </fieldset>
  );
}
