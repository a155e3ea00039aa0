import type { Discipline } from '@crewfolk/contract/disciplines';
import { normalizeTypedText } from '@crewfolk/contract/text';
import { listDocumentTerms } from '../search/indexing/documents';
import { parseHashtag } from '../search/lexicon/compoundHashtags';
import { craftIndex, type CraftPhrase } from '../search/lexicon/crafts';
import { findHashtags } from '../search/text/references';
import { tokenizeText } from '../search/text/tokens';

interface CatalogDocument {
  title: string;
  description: string;
  city: string | null;
  hashtags?: string[];
  disciplines: Discipline[];
}

function listHashtags(text: string): string[] {
  return findHashtags(normalizeTypedText(text)).map(({ value }) => value);
}

function findCraftPhrases(text: string): CraftPhrase[] {
  return [
    ...craftIndex.findMatches(tokenizeText(text)).map(({ entry }) => entry),
    ...listHashtags(text).flatMap((hashtag) => parseHashtag(hashtag).craftPhrase ?? []),
  ];
}

export function listCatalogTerms(document: CatalogDocument): string[] {
  const { title, description, disciplines, city, hashtags = [] } = document;
  const titlePhrases = findCraftPhrases(title);
  const descriptionPhrases = findCraftPhrases(description);

  // In a bio, "looking for a drummer" is about someone else; in a gig it is the subject. On a line of its
  // own, the analyser reads a craft as the subject.
  const subjectLines = [
    ...titlePhrases,
    ...descriptionPhrases.filter(({ craft }) => disciplines.some((own) => own === craft.discipline)),
  ].map(({ words }) => words.join(' '));

  return listDocumentTerms({
    tokens: tokenizeText([title, description, ...subjectLines].join('.\n')),
    nameTokens: [],
    hashtags: [...hashtags, ...listHashtags(`${title} ${description}`)],
    disciplines,
    city,
  });
}
