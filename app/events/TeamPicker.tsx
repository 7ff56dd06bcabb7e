import { AppText } from '@/components/ui/AppText';
import { RadioGroup } from '@/components/ui/RadioGroup';

interface TeamPickerProps<Team extends string | null> {
  label: string;
  /** Null is the choice of no team. */
  teams: Team[];
  selectedTeam: string | null;
  onSelect: (team: Team) => unknown;
}

export function TeamPicker<Team extends string | null>({
  label,
  teams,
  selectedTeam,
  onSelect,
}: TeamPickerProps<Team>) {
  // Keyed by index, because an object would reorder a name such as "42".
  const options = Object.fromEntries(
    teams.map((team, index) => [index, { label: team ?? 'No team' }]),
  );
  return (
    <>
      <AppText variant="small" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <RadioGroup
        label={label}
        options={options}
        selectedValue={String(teams.findIndex((team) => team === selectedTeam))}
        onSelect={(index) => onSelect(teams[Number(index)])}
      />
    </>
  );
}
