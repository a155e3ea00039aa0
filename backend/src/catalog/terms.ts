import { DISCIPLINES, type Discipline } from '@crewfolk/contract/disciplines';
import { HASHTAG_CHARACTER, normalizeHashtag } from '@crewfolk/contract/hashtags';
import { normalizeTypedText } from '@crewfolk/contract/text';
import { parseCompoundHashtag } from '../search/analyser/craftEvidence';
import { craftIndex, type CraftPhrase } from '../search/analyser/crafts';
import { listDocumentTerms } from '../search/analyser/documents';
import { tokenizeText } from '../search/analyser/tokens';

interface CatalogDocument {
  title: string;
  description: string;
  city: string | null;
  hashtags?: string[];
  /** Defaults to the disciplines of the crafts that the text names. */
  disciplines?: Discipline[];
}

// The length bound keeps a term under PostgreSQL's limit.
const INLINE_HASHTAG = new RegExp(`#${HASHTAG_CHARACTER}{1,100}`, 'gu');

function findHashtags(text: string): string[] {
  return Array.from(normalizeTypedText(text).matchAll(INLINE_HASHTAG), ([match]) => normalizeHashtag(match));
}

function findCraftPhrases(text: string): CraftPhrase[] {
  return [
    ...craftIndex.findMatches(tokenizeText(text)).map(({ entry }) => entry),
    ...findHashtags(text).flatMap((hashtag) => parseCompoundHashtag(hashtag) ?? []),
  ];
}

function inferDisciplines(phrases: CraftPhrase[]): Discipline[] {
  return DISCIPLINES.filter((discipline) => phrases.some(({ craft }) => craft.discipline === discipline));
}

export function listCatalogTerms(document: CatalogDocument): string[] {
  const { title, description, city, hashtags = [] } = document;
  const titlePhrases = findCraftPhrases(title);
  const descriptionPhrases = findCraftPhrases(description);
  const disciplines = document.disciplines ?? inferDisciplines([...titlePhrases, ...descriptionPhrases]);

  // In a bio, "looking for a drummer" is about someone else; in a gig it is the subject. On a line of its
  // own, the analyser reads a craft as the subject.
  const subjectLines = [
    ...titlePhrases,
    ...descriptionPhrases.filter(({ craft }) => disciplines.some((own) => own === craft.discipline)),
  ].map(({ words }) => words.join(' '));

  return listDocumentTerms({
    text: [title, description, ...subjectLines].join('.\n'),
    hashtags: [...hashtags, ...findHashtags(`${title} ${description}`)],
    disciplines,
    city,
  });
}
