import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/Chip';
import { FilterChip } from '@/components/FilterChips';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Dialog } from '@/components/overlays/Dialog';
import { QueryView } from '@/components/QueryView';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTimeZoneSuggestions } from '@/queries/search';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { formatTimeZone, isTimeZone } from '@crewfolk/contract/timeZones';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

interface Props {
  onSelect: (timeZone: string) => void;
}

const LABEL = "Venue's time zone";

function TimeZoneChips({ timeZones, onSelect }: Props & { timeZones: string[] }): ReactNode {
  return (
    <ChipGroup>
      {timeZones.map((timeZone) => (
        <Chip
          key={timeZone}
          variant="soft"
          label={formatTimeZone(timeZone)}
          onPress={() => onSelect(timeZone)}
        />
      ))}
      {timeZones.length === 0 && (
        <AppText color="secondary">No match. Try the country, or a large city in the same time zone.</AppText>
      )}
    </ChipGroup>
  );
}

function TimeZoneDialog({ onSelect }: Props): ReactNode {
  const [text, setText] = useState('');
  const query = useTimeZoneSuggestions({ q: useDebouncedValue(text) });

  function selectTimeZone(timeZone: string): void {
    closeDialog();
    onSelect(timeZone);
  }
  return (
    <Dialog title={LABEL}>
      <TextField
        label="City or region"
        placeholder="India, London, Pacific"
        value={text}
        onChangeText={setText}
        maxLength={80}
        autoCorrect={false}
        autoFocus
      />
      <QueryView query={query}>
        {({ items }) => <TimeZoneChips timeZones={items.filter(isTimeZone)} onSelect={selectTimeZone} />}
      </QueryView>
    </Dialog>
  );
}

/** Bound to the form field `timeZone`. */
export function TimeZoneField(): ReactNode {
  const { field, fieldState } = useController<{ timeZone: string }>({ name: 'timeZone' });
  const { value, onChange } = field;
  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <ChipGroup>
        <FilterChip
          name={LABEL}
          valueLabel={formatTimeZone(value)}
          onPress={() => openDialog(<TimeZoneDialog onSelect={onChange} />)}
        />
      </ChipGroup>
    </Field>
  );
}
