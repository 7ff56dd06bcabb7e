import { Section, Select } from '@/dev/panel/controls';
import { useWorldField } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

export function SignInSection({ world }: { world: World }) {
  const { value, onChange } = useWorldField(world, 'testAccountName');
  return (
    <Section
      title="Apple and Google"
      hint="Sign in from Settings. The same account in another browser is a second phone."
    >
      <label className="row">
        Test account
        <input
          type="text"
          value={value}
          onChange={(event) => onChange(event.target.value)}
        />
      </label>
      <Select
        label="Sign-in"
        options={[
          ['accepted', 'Works'],
          ['slow', 'Slow'],
          ['cancelled', 'Cancelled'],
          ['refused', 'Refused'],
        ]}
        {...useWorldField(world, 'signInOutcome')}
      />
    </Section>
  );
}
