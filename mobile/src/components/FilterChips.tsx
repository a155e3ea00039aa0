import { closeDialog, openDialog } from '@/store/dialogStore';
import { DISCIPLINE_LABELS, type Discipline } from '@crewfolk/contract/disciplines';
import { useState, type ReactNode } from 'react';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { CitySuggestions } from './forms/CityField';
import { DisciplineChips } from './forms/DisciplinesField';
import { TextField } from './forms/TextField';
import { Dialog } from './overlays/Dialog';

interface FilterProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

interface FilterChipProps {
  name: string;
  /** Shown in place of `name` while the filter is set. */
  valueLabel: string | null | undefined;
  onPress: () => void;
}

export function FilterChip({ name, valueLabel, onPress }: FilterChipProps): ReactNode {
  return (
    <Chip
      label={valueLabel ?? name}
      accessibilityLabel={valueLabel ? `${name}: ${valueLabel}` : name}
      isSelected={Boolean(valueLabel)}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

export function DisciplineFilterChip({ value, onChange }: FilterProps<Discipline>): ReactNode {
  function applyFilter(discipline?: Discipline): void {
    closeDialog();
    onChange(discipline === value ? undefined : discipline);
  }
  const dialog = (
    <Dialog title="Filter by discipline">
      <DisciplineChips selected={value ? [value] : []} onToggle={applyFilter} />
      <ButtonRow buttons={[{ variant: 'outline', label: 'Any discipline', onPress: applyFilter }]} />
    </Dialog>
  );
  return (
    <FilterChip
      name="Discipline"
      valueLabel={value && DISCIPLINE_LABELS[value]}
      onPress={() => openDialog(dialog)}
    />
  );
}

function CityFilterDialog({ value, onChange }: FilterProps<string>): ReactNode {
  const [text, setText] = useState(value ?? '');
  function applyFilter(city = ''): void {
    closeDialog();
    onChange(city.trim() || undefined);
  }
  return (
    <Dialog title="Filter by city">
      <TextField
        label="City"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => applyFilter(text)}
        maxLength={80}
      />
      <CitySuggestions prefix={text === value ? '' : text} onSelect={applyFilter} />
      <ButtonRow
        buttons={[
          { variant: 'outline', label: 'Any city', onPress: applyFilter },
          { label: 'Apply', onPress: () => applyFilter(text) },
        ]}
      />
    </Dialog>
  );
}

export function CityFilterChip(props: FilterProps<string>): ReactNode {
  return (
    <FilterChip
      name="City"
      valueLabel={props.value}
      onPress={() => openDialog(<CityFilterDialog {...props} />)}
    />
  );
}
