import { useEffect, useRef } from 'react';

import { Section, Select, Switch } from '@/dev/panel/controls';
import { useWorldField } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

export function LocationSection({ world }: { world: World }) {
  const permission = useWorldField(world, 'permission');
  const promptResult = useWorldField(world, 'promptResult');
  const isSettingsOpen = useWorldField(world, 'isSettingsOpen').value;
  const sectionRef = useRef<HTMLFieldSetElement>(null);

  useEffect(() => {
    if (isSettingsOpen) sectionRef.current?.querySelector('select')?.focus();
  }, [isSettingsOpen]);

  return (
    <Section
      title={isSettingsOpen ? 'Location · opened by the app' : 'Location'}
      hint="The phone’s own settings, and its GPS signal."
      ref={sectionRef}
      data-highlighted={isSettingsOpen}
      onBlur={() => world.update({ isSettingsOpen: false })}
    >
      <Select
        label="Permission"
        options={[
          ['undetermined', 'Not asked yet'],
          ['denied', 'Denied'],
          ['whenInUse', 'When in use'],
          ['always', 'Always'],
        ]}
        {...permission}
      />
      {permission.value === 'undetermined' && (
        <Select
          label="Prompt answer"
          options={[
            ['denied', 'Don’t allow'],
            ['whenInUse', 'Allow when in use'],
            ['always', 'Allow always'],
          ]}
          {...promptResult}
        />
      )}
      <Select
        label="GPS quality"
        options={[
          ['good', 'Good'],
          ['fair', 'Fair, ±20 m'],
          ['poor', 'Poor, ±60 m'],
          ['none', 'No signal'],
        ]}
        {...useWorldField(world, 'gpsQuality')}
      />
      <Switch label="Precise location" {...useWorldField(world, 'isPrecise')} />
      <Switch
        label="Location services"
        {...useWorldField(world, 'isServiceEnabled')}
      />
    </Section>
  );
}
