import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCitySuggestions } from '@/queries/search';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../Chip';
import { FormTextField } from './TextField';

interface CityValues {
  city: string | null;
}

interface Props {
  prefix: string;
  onSelect: (city: string) => void;
}

const MAX_COMPLETION_COUNT = 4;
const MAX_NEARBY_CITY_COUNT = 6;

/** With no prefix, offers the user's own city and its neighbours. */
export function CitySuggestions({ prefix, onSelect }: Props): ReactNode {
  const debouncedPrefix = useDebouncedValue(prefix.trim());
  const { data } = useCitySuggestions({ prefix: debouncedPrefix });
  if (!data || data.items.includes(prefix)) return null;
  return (
    <ChipGroup>
      {data.items.slice(0, prefix === '' ? MAX_NEARBY_CITY_COUNT : MAX_COMPLETION_COUNT).map((city) => (
        <Chip key={city} variant="soft" label={city} onPress={() => onSelect(city)} />
      ))}
    </ChipGroup>
  );
}

/** Bound to the form field `city`. */
export function CityField({ label = 'City (optional)' }: { label?: string }): ReactNode {
  const { setValue } = useFormContext<CityValues>();
  const { dirtyFields } = useFormState<CityValues>({ name: 'city' });
  const city = useWatch<CityValues, 'city'>({ name: 'city' });
  return (
    <View>
      <FormTextField
        name="city"
        label={label}
        icon="location-outline"
        autoCapitalize="words"
        textContentType="addressCity"
      />
      {dirtyFields.city && Boolean(city) && (
        <CitySuggestions
          prefix={city ?? ''}
          onSelect={(name) => setValue('city', name, { shouldDirty: true })}
        />
      )}
    </View>
  );
}
