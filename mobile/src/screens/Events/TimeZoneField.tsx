import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/Chip';
import { FilterChip } from '@/components/FilterChips';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Dialog } from '@/components/overlays/Dialog';
import { QueryView } from '@/components/QueryView';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCityTimeZone } from '@/queries/events';
import { useTimeZoneSuggestions } from '@/queries/search';
import { closeDialog, openDialog } from '@/store/dialogStore';
import type { HostedEvent } from '@crewfolk/contract/events';
import { formatTimeZone, isTimeZone } from '@crewfolk/contract/timeZones';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { UNKNOWN_TIME_ZONE_MESSAGE } from './eventFormValues';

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

/** Bound to the form field `timeZone`. Until the host picks one, it shows the zone of the field `city`. */
export function TimeZoneField({ savedEvent }: { savedEvent?: HostedEvent }): ReactNode {
  const { field, fieldState } = useController<{ timeZone: string | null }>({ name: 'timeZone' });
  const { value, onChange } = field;
  const city = useDebouncedValue(useWatch<{ city: string }, 'city'>({ name: 'city' }).trim());
  const savedLabel = savedEvent?.city === city ? savedEvent.timeZoneLabel : null;
  const knownLabel = value ? formatTimeZone(value) : savedLabel;
  const { data } = useCityTimeZone(
    { city, eventId: savedEvent?.id },
    { enabled: !knownLabel && city !== '' },
  );
  const isUnknown = !knownLabel && data?.match === null;
  return (
    <Field
      label={LABEL}
      error={fieldState.error?.message}
      hint={isUnknown ? UNKNOWN_TIME_ZONE_MESSAGE : undefined}
    >
      <ChipGroup>
        <FilterChip
          name={LABEL}
          valueLabel={knownLabel ?? data?.match?.timeZoneLabel}
          onPress={() => openDialog(<TimeZoneDialog onSelect={onChange} />)}
        />
      </ChipGroup>
    </Field>
  );
}
