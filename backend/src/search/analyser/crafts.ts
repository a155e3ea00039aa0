import craftTable from '../data/crafts.json';
import { PhraseIndex } from './phraseIndex';

export interface Craft {
  id: string;
  label: string;
  plural: string;
  discipline: string | null;
  parent?: string;
}

export interface CraftPhrase {
  craft: Craft;
  /** `true` for a word for the person ("drummer"), `false` for the activity or instrument ("drums"). */
  isName: boolean;
}

const CRAFTS_BY_ID = new Map<string | undefined, Craft>(craftTable.map((craft) => [craft.id, craft]));

// Broad crafts come first, so "photo" completes to Photographer rather than to a speciality.
const broadCraftsFirst = craftTable.toSorted(
  (first, second) => Number('parent' in first) - Number('parent' in second),
);

export const craftIndex = new PhraseIndex<CraftPhrase>(
  [true, false].flatMap((isName) =>
    broadCraftsFirst.flatMap((craft) =>
      (isName ? craft.names : craft.topics).map((phrase): [string, CraftPhrase] => [
        phrase,
        { craft, isName },
      ]),
    ),
  ),
);

/** Returns the craft and then each broader one: drummer, percussionist, musician. */
export function listCraftLineage(craft: Craft): Craft[] {
  const parent = CRAFTS_BY_ID.get(craft.parent);
  return parent ? [craft, ...listCraftLineage(parent)] : [craft];
}
