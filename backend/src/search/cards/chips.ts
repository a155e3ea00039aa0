import { formatRateRange } from '@crewfolk/contract/rates';
import type { QueryChip, TextRange } from '@crewfolk/contract/search';
import { formatPlaces } from '../plan/rings';
import type { Located } from '../text/tokens';
import type { SoughtCraft } from '../understanding/description';
import type { ParsedQuery } from '../understanding/query';
import { removeParts, removeRequest } from './queryEditing';

function labelParts<Value>(parts: Located<Value>[], getLabel: (value: Value) => string): Located<string>[] {
  return parts.map(({ value, start, end }) => ({ value: getLabel(value), start, end }));
}

function listLabelledParts(query: ParsedQuery): Located<string>[] {
  const { crafts, places, negatedPlaces, isNearMe, hashtags, handles, exampleHandles, budget, links } = query;
  const nearMeLabel = `Near ${formatPlaces(places.map(({ value }) => value))}`;
  // One chip for all of them: removing only the first place of a list would end the negation of the others.
  const negationLabel = `Not in ${formatPlaces(negatedPlaces.map(({ value }) => value))}`;
  const exampleLabel = `Like ${exampleHandles.map(({ value }) => `@${value}`).join(' or ')}`;
  return [
    ...labelParts(crafts, ({ label }) => label),
    ...labelParts(exampleHandles, () => exampleLabel),
    ...labelParts(places, ({ name }) => (isNearMe ? nearMeLabel : name)),
    ...labelParts(negatedPlaces, () => negationLabel),
    ...labelParts(budget ? [budget] : [], formatRateRange),
    ...labelParts(hashtags, (hashtag) => `#${hashtag}`),
    ...labelParts(links.length > 0 ? [] : handles, (handle) => `@${handle}`),
  ];
}

// Every chip carries the whole remaining text, and a caption has dozens of parts.
const MAX_CHIP_TEXT_LENGTH = 8000;

export function listChips(query: ParsedQuery): QueryChip[] {
  const { text, crafts, otherCrafts } = query;
  const parts = listLabelledParts(query);
  const labels = [...new Set(parts.map(({ value }) => value))].slice(0, MAX_CHIP_TEXT_LENGTH / text.length);
  return labels.map((label) => {
    const removed = parts.filter(({ value }) => value === label);
    const kept = parts.filter(({ value }) => value !== label);
    // Without its only craft, the query would ask for one that it merely mentions.
    const isOnlyCraft = crafts.length === 1 && crafts[0]?.value.label === label;
    const remainingQuery = isOnlyCraft
      ? removeRequest(text, [...removed, ...otherCrafts], kept)
      : removeParts(text, removed, kept);
    return { label, remainingQuery };
  });
}

/** Returns the query for one craft of a crew, with its own words and places. */
export function buildCraftQuery(query: ParsedQuery, craft: SoughtCraft): string {
  const { text, crafts, otherCrafts, places, negatedPlaces, hashtags, handles } = query;
  const removed: TextRange[] = [
    ...crafts
      .filter((other) => other !== craft)
      .map(({ modifierStart, end }) => ({ start: modifierStart, end })),
    ...places.filter(({ start }) => !craft.places.some((own) => own.start === start)),
    ...otherCrafts,
    ...handles,
  ];
  return removeParts(text, removed, [craft, ...craft.places, ...negatedPlaces, ...hashtags]);
}
