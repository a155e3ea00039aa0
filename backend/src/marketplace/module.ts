import { connectionRoutes } from '@crewfolk/contract/connections';
import { creditRoutes, enquiryRoutes, listingRoutes } from '@crewfolk/contract/marketplace';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { createReindexJob } from '../search/indexing/reindex';
import { listCredits, updateCredit } from './credits';
import { deleteEnquiriesBetween, deleteWaitingEnquiries, deliverEnquiries } from './enquiries';
import { listReceivedEnquiries, listSentEnquiries } from './enquiryLists';
import { agreeHire } from './hires';
import { LISTING_INDEX } from './listingIndex';
import { closeListing, closeUserListings, createListing, updateListing } from './listings';
import { listOwnListings, listPosterListings, loadListing } from './queries';
import {
  listReceivedRequestsWithEnquiries,
  listSentRequestsWithEnquiries,
  sendRequestOrEnquiry,
} from './requests';
import { listListings, searchListings } from './search';

export const marketplaceModule: Module = {
  routes: [
    implementRoute(listingRoutes.list, listListings),
    implementRoute(listingRoutes.search, searchListings),
    implementRoute(listingRoutes.listOwn, listOwnListings),
    implementRoute(listingRoutes.listByPoster, listPosterListings),
    implementRoute(listingRoutes.create, createListing),
    implementRoute(listingRoutes.get, ({ db, viewerId }, { id }) => loadListing(db, viewerId, id)),
    implementRoute(listingRoutes.update, updateListing),
    implementRoute(listingRoutes.close, closeListing),
    implementRoute(listingRoutes.hire, agreeHire),
    implementRoute(connectionRoutes.request, sendRequestOrEnquiry),
    implementRoute(connectionRoutes.listReceived, listReceivedRequestsWithEnquiries),
    implementRoute(connectionRoutes.listSent, listSentRequestsWithEnquiries),
    implementRoute(enquiryRoutes.listReceived, listReceivedEnquiries),
    implementRoute(enquiryRoutes.listSent, listSentEnquiries),
    implementRoute(creditRoutes.list, listCredits),
    implementRoute(creditRoutes.update, updateCredit),
  ],
  jobs: [createReindexJob(LISTING_INDEX)],
  hooks: {
    connectionAccepted: deliverEnquiries,
    requestClosed: deleteWaitingEnquiries,
    userBlocked: deleteEnquiriesBetween,
    deletionRequested: closeUserListings,
  },
};
