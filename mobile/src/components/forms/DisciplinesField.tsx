import { toggleItem } from '@/lib/lists';
import { DISCIPLINE_LABELS, DISCIPLINES, type Discipline } from '@crewfolk/contract/disciplines';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../Chip';
import { Field } from './Field';

interface Props {
  selected: Discipline[];
  onToggle: (discipline: Discipline) => void;
}

export function DisciplineChips({ selected, onToggle }: Props): ReactNode {
  return (
    <ChipGroup>
      {DISCIPLINES.map((discipline) => (
        <Chip
          key={discipline}
          variant="toggle"
          label={DISCIPLINE_LABELS[discipline]}
          isSelected={selected.includes(discipline)}
          onPress={() => onToggle(discipline)}
        />
      ))}
    </ChipGroup>
  );
}

/** Bound to the form field `disciplines`. */
export function DisciplinesField({
  label = 'Disciplines',
  onToggle,
}: Partial<Pick<Props, 'onToggle'>> & { label?: string }): ReactNode {
  const { field, fieldState } = useController<{ disciplines: Discipline[] }, 'disciplines'>({
    name: 'disciplines',
  });

  function toggleDiscipline(discipline: Discipline): void {
    field.onChange(toggleItem(field.value, discipline));
    onToggle?.(discipline);
  }
  return (
    <Field label={label} error={fieldState.error?.message}>
      <DisciplineChips selected={field.value} onToggle={toggleDiscipline} />
    </Field>
  );
}
