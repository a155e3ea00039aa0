import Joi from 'joi';
import {
  catalogFilterFields,
  descriptionSchema,
  type CatalogFilters,
  type CatalogSearchPage,
} from './catalog';
import { clientIdFields, type ClientIdInput } from './clientId';
import { currencySchema } from './currencies';
import type { Timestamp } from './dates';
import { disciplineListSchema, type Discipline } from './disciplines';
import { hashtagListSchema } from './hashtags';
import type { PersonSummary, RelatedPerson } from './people';
import { citySchema } from './profiles';
import { buildRateMaxSchema, rateMinSchema, type RateRange } from './rates';
import { defineRoute, type IdInput, type NoContent, type Page, type PageInput } from './route';
import { buildTextSchema, idFields, idSchema, pageFields } from './schemas';
import { searchFields, type SearchInput } from './search';
import { buildObjectSchema } from './validation';

export type MarketplaceNotificationType = 'enquiry' | 'hire' | 'listing_filled';

export const MAX_LISTING_TITLE_LENGTH = 80;
export const LISTING_KIND_LABELS = { gig: 'Gig', service: 'Service' } as const;
export const LISTING_STATUS_LABELS = { open: 'Open', closed: 'Closed', hired: 'Hired' } as const;

/** The poster of a gig hires; the poster of a service is hired. */
export type ListingKind = keyof typeof LISTING_KIND_LABELS;

/** What a listing card in a chat shows. */
export interface ListingSummary extends RateRange {
  id: string;
  kind: ListingKind;
  title: string;
  status: keyof typeof LISTING_STATUS_LABELS;
}

export interface ListingInput extends Omit<ListingSummary, 'id' | 'status'> {
  description: string;
  disciplines: Discipline[];
  hashtags: string[];
  city: string | null;
  remote: boolean;
}

export interface Listing extends ListingSummary, ListingInput {
  posterId: string;
  poster: PersonSummary;
  createdAt: Timestamp;
}

export interface ListingDetail extends Listing {
  poster: RelatedPerson;
  /** Only the two parties to the hire see it. */
  hiredUserId: string | null;
  ownEnquiry: Pick<Enquiry, 'isWaiting' | 'note'> | null;
}

export interface Enquiry {
  id: string;
  listing: ListingSummary;
  /** The listing's title when the enquiry was sent, which a hire's credits take. */
  creditTitle: string;
  /** The other party: the enquirer for the poster, and the poster for the enquirer. */
  person: RelatedPerson;
  /** Its connection request is pending, so it has not reached the chat. */
  isWaiting: boolean;
  isAgreed: boolean;
  /** Set only while it waits, and always `null` for a poster under 18. */
  note: string | null;
  createdAt: Timestamp;
}

export interface EnquiryListInput extends PageInput {
  listingId?: string;
}

/** One party's record of an agreed hire. */
export interface Credit {
  id: string;
  title: string;
  kind: ListingKind;
  /** Whether the credit's owner did the work or hired for it. */
  role: 'freelancer' | 'hirer';
  /** The other party, while they are visible to the viewer and show their own credit. */
  partner: PersonSummary | null;
  /** A hidden credit is listed only for its owner. */
  isHidden: boolean;
  createdAt: Timestamp;
}

export interface Budget {
  budgetMin?: number | null;
  budgetMax?: number | null;
  /** Required with either end of the budget. */
  currency?: string;
}

export interface ListingFilters extends CatalogFilters, Budget {
  kind?: ListingKind;
  /** `true` lists remote listings only. */
  remote?: boolean;
}

const kindSchema = Joi.string()
  .valid(...Object.keys(LISTING_KIND_LABELS))
  .label('Kind');

const listingFields = {
  kind: kindSchema.required(),
  title: buildTextSchema('Title', { maxLength: MAX_LISTING_TITLE_LENGTH }).required(),
  description: descriptionSchema,
  disciplines: disciplineListSchema.required(),
  hashtags: hashtagListSchema.default([]),
  city: citySchema.default(null),
  remote: Joi.boolean().default(false),
  rateMin: rateMinSchema,
  rateMax: buildRateMaxSchema('rateMin'),
  currency: currencySchema.required(),
};

const REQUIRED_WITH_AMOUNT = { is: Joi.number().required(), then: Joi.required() };
const budgetFields = {
  budgetMin: rateMinSchema,
  budgetMax: buildRateMaxSchema('budgetMin'),
  currency: currencySchema
    .empty('')
    .when('budgetMin', REQUIRED_WITH_AMOUNT)
    .when('budgetMax', REQUIRED_WITH_AMOUNT),
};

export const budgetSchema = buildObjectSchema<Budget>(budgetFields);

export const listingRoutes = {
  list: defineRoute<ListingFilters & PageInput, Page<Listing>>('get', '/listings', {
    ...pageFields,
    ...catalogFilterFields,
    ...budgetFields,
    kind: kindSchema.empty(''),
    remote: Joi.boolean().empty(''),
  }),
  search: defineRoute<SearchInput, CatalogSearchPage<Listing>>('get', '/search/listings', searchFields),
  listOwn: defineRoute<PageInput, Page<Listing>>('get', '/me/listings', pageFields),
  listByPoster: defineRoute<IdInput & PageInput, Page<Listing>>('get', '/users/:id/listings', {
    ...idFields,
    ...pageFields,
  }),
  create: defineRoute<ListingInput & ClientIdInput, ListingDetail>('post', '/listings', {
    ...clientIdFields,
    ...listingFields,
  }),
  get: defineRoute<IdInput, ListingDetail>('get', '/listings/:id', idFields),
  update: defineRoute<IdInput & ListingInput, ListingDetail>('put', '/listings/:id', {
    ...idFields,
    ...listingFields,
  }),
  close: defineRoute<IdInput, ListingDetail>('post', '/listings/:id/close', idFields),
  hire: defineRoute<IdInput & { userId: string }, ListingDetail>('post', '/listings/:id/hire', {
    ...idFields,
    userId: idSchema.required(),
  }),
};

/** An enquiry is sent with `connectionRoutes.request`. */
export const enquiryRoutes = {
  listReceived: defineRoute<EnquiryListInput, Page<Enquiry>>('get', '/enquiries/received', {
    ...pageFields,
    listingId: idSchema.empty(''),
  }),
  listSent: defineRoute<PageInput, Page<Enquiry>>('get', '/enquiries/sent', pageFields),
};

export const creditRoutes = {
  list: defineRoute<IdInput & PageInput, Page<Credit>>('get', '/users/:id/credits', {
    ...idFields,
    ...pageFields,
  }),
  update: defineRoute<Pick<Credit, 'id' | 'isHidden'>, NoContent>('patch', '/me/credits/:id', {
    ...idFields,
    isHidden: Joi.boolean().required(),
  }),
};
