import type { User } from '@crewfolk/contract/profiles';

/** Explains why the server stored another city than `typedCity`, if it did. */
export function describeSavedCity(typedCity: string | null | undefined, { city }: User): string | null {
  if (!typedCity || typedCity === city) return null;
  return `We saved your city as ${city}. Under 18, your neighbourhood stays private.`;
}
