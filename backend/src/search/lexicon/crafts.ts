import type { Discipline } from '@crewfolk/contract/disciplines';
import craftTable from '../data/crafts.json';
import { PhraseIndex, type PhraseMatch } from '../text/phraseIndex';
import { listWords } from '../text/tokens';

export interface Craft {
  id: string;
  label: string;
  plural: string;
  discipline: string | null;
  parent?: string;
  /** The id of a craft whose names can also mean this one: "producer" for a music producer. */
  generic?: string;
}

export interface CraftPhrase {
  craft: Craft;
  /** `true` for a word for the person ("drummer"), `false` for the activity or instrument ("drums"). */
  isName: boolean;
  words: string[];
}

export type CraftMatch = PhraseMatch<CraftPhrase>;

// A speciality is often filed under a neighbouring discipline: a henna artist under makeup.
const NEIGHBOURING_DISCIPLINES: Discipline[][] = [
  ['artist', 'designer', 'illustrator'],
  ['artist', 'makeup_artist'],
  ['makeup_artist', 'stylist'],
  ['dancer', 'choreographer'],
  ['filmmaker', 'editor'],
  ['filmmaker', 'photographer'],
];

export const CRAFT_IDS = craftTable.map(({ id }) => id);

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
        { craft, isName, words: listWords(phrase) },
      ]),
    ),
  ),
);

export function findCraft(id: string): Craft | undefined {
  return CRAFTS_BY_ID.get(id);
}

export function listNeighbouringDisciplines({ discipline }: Craft): Discipline[] {
  return NEIGHBOURING_DISCIPLINES.filter((group) => group.some((member) => member === discipline))
    .flat()
    .filter((member) => member !== discipline);
}

/** Returns the craft and then each broader one: drummer, percussionist, musician. */
export function listCraftLineage(craft: Craft): Craft[] {
  const parent = CRAFTS_BY_ID.get(craft.parent);
  return parent ? [craft, ...listCraftLineage(parent)] : [craft];
}

const IMPLIED_CRAFT_IDS = new Map<string, readonly string[]>(
  craftTable.map((craft) => [
    craft.id,
    listCraftLineage(craft).flatMap(({ id, generic }) => (generic ? [id, generic] : id)),
  ]),
);

/** Returns the id of every craft that someone of this craft counts as. */
export function listImpliedCraftIds(craft: Craft): readonly string[] {
  return IMPLIED_CRAFT_IDS.get(craft.id) ?? [];
}

export function isKindOf(craft: Craft, other: Craft): boolean {
  return listImpliedCraftIds(craft).includes(other.id);
}

/** Resolves an ambiguous craft: a musician who writes "producer" is a music producer. */
export function findSpecificCraft(craft: Craft, disciplines: string[]): Craft {
  const isMeant = ({ generic, discipline }: Craft): boolean =>
    generic === craft.id && disciplines.includes(discipline ?? '');
  return craft.discipline === null ? (craftTable.find(isMeant) ?? craft) : craft;
}

/** Returns the words that narrow a discipline to this craft: "poster" in "poster designer". */
export function listQualifierWords(craft: Craft, phraseWords: string[]): string[] {
  const lastWord = phraseWords.at(-1);
  return craft.parent && (lastWord === craft.discipline || lastWord === 'player')
    ? phraseWords.slice(0, -1)
    : [];
}
