import { useState } from 'react';

import { browserFileAdapters } from '@/dev/fakes/browserFiles';
import { Section, Select } from '@/dev/panel/controls';

const { mediaStore } = browserFileAdapters;

export function FilesSection() {
  const [failureMode, setFailureMode] = useState(mediaStore.failureMode);
  return (
    <Section title="Exported files" hint="Exports arrive as downloads.">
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
    </Section>
  );
}
