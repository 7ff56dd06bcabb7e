import { Select } from '@/dev/panel/controls';
import { useWorldField } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

export function SignInSection({ world }: { world: World }) {
  const { value, onChange } = useWorldField(world, 'testAccountName');
  return (
    <fieldset>
      <legend>Apple and Google</legend>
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
    </fieldset>
  );
}
