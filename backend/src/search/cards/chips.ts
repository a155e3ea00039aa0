import { formatRateRange } from '@crewfolk/contract/rates';
import type { QueryChip } from '@crewfolk/contract/search';
import { formatPlaces } from '../plan/rings';
import type { Located } from '../text/tokens';
import type { ParsedQuery } from '../understanding/query';
import { removeCrafts, removeParts, removeRequest } from './queryEditing';

function labelParts<Value>(parts: Located<Value>[], getLabel: (value: Value) => string): Located<string>[] {
  return parts.map(({ value, start, end }) => ({ value: getLabel(value), start, end }));
}

function listLabelledParts(query: ParsedQuery): Located<string>[] {
  const { crafts, places, negatedPlaces, nearMe, hashtags, handles, exampleHandles, budget, links } = query;
  const nearMeLabel = `Near ${formatPlaces(query.homePlaces)}`;
  // One chip for all of them: removing only the first place of a list would end the negation of the others.
  const negationLabel = `Not in ${formatPlaces(negatedPlaces.map(({ value }) => value))}`;
  const exampleLabel = `Like ${exampleHandles.map(({ value }) => `@${value}`).join(' or ')}`;
  return [
    ...labelParts(crafts, ({ label }) => label),
    ...labelParts(exampleHandles, () => exampleLabel),
    ...places.map(({ value, start, end }) => ({
      value: start === nearMe?.start ? nearMeLabel : value.name,
      start,
      end,
    })),
    ...labelParts(negatedPlaces, () => negationLabel),
    ...(budget?.ranges.map((range) => ({ ...range, value: formatRateRange(budget.value) })) ?? []),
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
    const craft = crafts.find(({ value }) => value.label === label);
    if (!craft) return { label, remainingQuery: removeParts(text, removed, kept) };
    // Without its only craft, the query would ask for one that it merely mentions.
    const remainingQuery =
      crafts.length > 1 ? removeCrafts(query, [craft]) : removeRequest(text, [craft, ...otherCrafts], kept);
    return { label, remainingQuery };
  });
}
