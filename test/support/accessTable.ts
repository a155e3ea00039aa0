import { EVENT_INPUT, LISTING_INPUT } from './accessScenario';

const contractModules = Object.values(import.meta.glob('../../contract/src/*.ts', { eager: true }));

/** Every route in the contract, by "METHOD /path". */
export const CONTRACT_ROUTES = new Map(
  contractModules
    .flatMap(Object.entries)
    .flatMap(([exportName, routes]) => (exportName.endsWith('Routes') ? Object.values(routes) : []))
    .map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
);

const expectForAll = (outcome) => ({ stranger: outcome, blocked: outcome, removed: outcome });
const expectUnlessBlocked = (outcome) => ({ ...expectForAll(outcome), blocked: 404 });
const ALLOWED = expectForAll('ok');
const NOT_FOUND = expectForAll(404);
const MEMBERS_ONLY = { ...NOT_FOUND, removed: 403 };
const ALLOWED_UNLESS_BLOCKED = expectUnlessBlocked('ok');

const [OWNER, GROUP, THREAD, SAMPLE, LISTING, EVENT, SHORTLIST] = [
  '$owner',
  '$group',
  '$thread',
  '$sample',
  '$listing',
  '$event',
  '$shortlist',
].map((id) => ({ id }));
const NEW_USER = { displayName: 'New', handle: 'new.user', dob: '2000-01-01', disciplines: ['artist'] };

/** A route, a valid input aimed at the scenario's owner, and the outcome for each kind of caller. */
export const ACCESS_TABLE = [
  ['GET /health', {}, ALLOWED],
  ['GET /auth/methods', {}, ALLOWED],
  ['POST /auth/code/request', { email: 'request@example.test' }, ALLOWED],
  ['POST /auth/code/verify', { email: 'verify@example.test', code: '123456' }, expectForAll(422)],
  ['POST /auth/sign-out', {}, ALLOWED],
  ['POST /auth/sign-out-others', {}, ALLOWED],
  ['GET /auth/address', {}, ALLOWED],

  ['GET /handles/availability', { handle: 'someone' }, ALLOWED],
  ['POST /me/age-check', { dob: NEW_USER.dob }, ALLOWED],
  ['POST /me', NEW_USER, expectForAll(409)],
  ['GET /me', {}, ALLOWED],
  ['PATCH /me', { bio: 'Bio' }, ALLOWED],
  ['DELETE /me', {}, ALLOWED],
  ['POST /me/deletion/cancel', {}, ALLOWED],
  ['GET /users/:id', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['GET /handles/suggestion', { name: 'Someone' }, ALLOWED],
  ['GET /handles/:handle/user', { handle: '$handle' }, ALLOWED_UNLESS_BLOCKED],

  ['GET /@:handle', { handle: '$handle' }, NOT_FOUND],
  ['GET /fonts/space-grotesk.woff2', {}, ALLOWED],
  ['GET /.well-known/apple-app-site-association', {}, ALLOWED],
  ['GET /.well-known/assetlinks.json', {}, ALLOWED],

  ['GET /instagram/post', { url: 'instagram.com/p/Owned' }, ALLOWED],
  ['GET /me/instagram/confirmation', {}, ALLOWED],
  ['POST /me/instagram/confirmation/post', { text: 'instagram.com/p/Owned' }, expectForAll(409)],
  ['POST /me/instagram/confirmation', { instagramHandle: 'someone' }, ALLOWED],

  ['GET /shortlists', { userId: '$member' }, ALLOWED],
  ['POST /shortlists', { name: 'Crew' }, ALLOWED],
  ['GET /shortlists/:id', SHORTLIST, NOT_FOUND],
  ['PATCH /shortlists/:id', { ...SHORTLIST, name: 'Crew' }, NOT_FOUND],
  ['GET /shortlists/:id/people', SHORTLIST, NOT_FOUND],
  ['PUT /shortlists/:id/people/:userId', { ...SHORTLIST, userId: '$member' }, NOT_FOUND],
  ['POST /shortlists/:id/requests', { ...SHORTLIST, userIds: ['$member'] }, NOT_FOUND],
  ['POST /shortlists/:id/group', SHORTLIST, NOT_FOUND],
  ['DELETE /shortlists/:id/people/:userId', { ...SHORTLIST, userId: '$member' }, NOT_FOUND],
  ['DELETE /shortlists/:id', SHORTLIST, NOT_FOUND],
  ['PUT /users/:id/shortlist', OWNER, ALLOWED_UNLESS_BLOCKED],

  ['POST /media', { threadId: '$thread' }, NOT_FOUND],
  ['GET /media/:id', { id: '$attachment' }, NOT_FOUND],
  ['GET /media/:id/:size', { id: '$attachment', size: 'thumbnail' }, NOT_FOUND],
  ['POST /me/samples', { url: '/media/$attachment' }, expectForAll(422)],
  ['POST /me/samples/instagram', { text: 'instagram.com/p/Owned' }, ALLOWED],
  ['PUT /me/samples/order', { ids: ['$sample'] }, ALLOWED],
  ['PATCH /me/samples/:id', SAMPLE, NOT_FOUND],
  ['POST /me/samples/:id/preview', SAMPLE, NOT_FOUND],
  ['DELETE /me/samples/:id', SAMPLE, NOT_FOUND],

  ['GET /search/city-time-zone', { city: 'Pune' }, ALLOWED],
  ['GET /search/people', { q: 'instagram.com/p/Owned' }, ALLOWED],
  ['GET /search/listings', { q: LISTING_INPUT.title }, ALLOWED],
  ['GET /search/events', { q: EVENT_INPUT.title }, ALLOWED],
  ['GET /search/start', {}, ALLOWED],
  ['GET /search/hashtags', {}, ALLOWED],
  ['GET /search/cities', {}, ALLOWED],
  ['GET /search/time-zones', {}, ALLOWED],

  ['GET /users/:id/relationship', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['POST /users/:id/connection/request', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['POST /users/:id/connection/accept', OWNER, expectUnlessBlocked(409)],
  ['POST /users/:id/connection/decline', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['POST /users/:id/connection/withdraw', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['POST /users/:id/connection/end', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['PUT /users/:id/connection/note', { ...OWNER, note: 'Note' }, expectUnlessBlocked(409)],
  ['GET /connections', {}, ALLOWED],
  ['GET /connections/received', {}, ALLOWED],
  ['GET /connections/received/count', {}, ALLOWED],
  ['GET /connections/sent', {}, ALLOWED],
  ['PUT /users/:id/follow', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['DELETE /users/:id/follow', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['DELETE /me/followers/:id', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['GET /me/followers', {}, ALLOWED],
  ['GET /me/following', {}, ALLOWED],
  ['PUT /users/:id/block', OWNER, ALLOWED],
  ['DELETE /users/:id/block', OWNER, ALLOWED],
  ['GET /me/blocks', {}, ALLOWED],

  ['GET /notifications', {}, ALLOWED],
  ['GET /notifications/unread/count', {}, ALLOWED],
  ['POST /notifications/read', { newestId: '$message' }, ALLOWED],
  ['GET /me/notification-settings', {}, ALLOWED],
  ['PUT /me/notification-settings/:category', { category: 'follows', enabled: false }, ALLOWED],
  ['PUT /me/push-token', { token: 'token', platform: 'ios' }, ALLOWED],

  ['GET /threads', {}, ALLOWED],
  ['GET /threads/unread/count', {}, ALLOWED],
  ['POST /threads/direct', { userId: '$owner' }, expectUnlessBlocked(403)],
  ['POST /threads/support', {}, ALLOWED],
  ['GET /threads/:id', THREAD, NOT_FOUND],
  ['GET /threads/:id/messages', THREAD, NOT_FOUND],
  ['GET /threads/:id/files', THREAD, NOT_FOUND],
  ['POST /threads/:id/read', { ...THREAD, newestId: '$message' }, NOT_FOUND],
  ['DELETE /messages/:id', { id: '$message' }, NOT_FOUND],
  ['POST /reports', { targetType: 'message', targetId: '$message', reason: 'spam' }, NOT_FOUND],

  ['GET /groups', {}, ALLOWED],
  ['POST /groups', { name: 'Own group' }, ALLOWED],
  ['GET /groups/:id', GROUP, MEMBERS_ONLY],
  ['PATCH /groups/:id', GROUP, MEMBERS_ONLY],
  ['DELETE /groups/:id', GROUP, MEMBERS_ONLY],
  ['PUT /groups/:id/owner', { ...GROUP, userId: '$member' }, MEMBERS_ONLY],
  ['DELETE /groups/:id/members/:userId', { ...GROUP, userId: '$member' }, MEMBERS_ONLY],
  ['DELETE /groups/:id/members/:userId/posts', { ...GROUP, userId: '$member' }, MEMBERS_ONLY],
  ['GET /groups/:id/invites/candidates', GROUP, MEMBERS_ONLY],
  ['GET /users/:id/invites/groups', OWNER, ALLOWED],
  ['POST /groups/:id/invites', { ...GROUP, userIds: ['$member'] }, MEMBERS_ONLY],
  ['DELETE /groups/:id/invites/:userId', { ...GROUP, userId: '$member' }, MEMBERS_ONLY],
  ['GET /me/invites', {}, ALLOWED],
  ['GET /groups/:id/invite', GROUP, NOT_FOUND],
  ['POST /groups/:id/invite/accept', GROUP, NOT_FOUND],
  ['POST /groups/:id/invite/decline', GROUP, ALLOWED],
  ['GET /groups/:id/ideas', GROUP, MEMBERS_ONLY],
  ['POST /groups/:id/ideas', { ...GROUP, text: 'Idea' }, MEMBERS_ONLY],
  ['PUT /groups/:id/ideas/:ideaId', { ...GROUP, ideaId: '$idea', text: 'Idea' }, MEMBERS_ONLY],
  ['PATCH /groups/:id/ideas/:ideaId', { ...GROUP, ideaId: '$idea', pinned: true }, MEMBERS_ONLY],
  ['DELETE /groups/:id/ideas/:ideaId', { ...GROUP, ideaId: '$idea' }, MEMBERS_ONLY],
  ['GET /groups/:id/tasks', GROUP, MEMBERS_ONLY],
  ['POST /groups/:id/tasks', { ...GROUP, title: 'Task' }, MEMBERS_ONLY],
  ['GET /tasks/:id', { id: '$task' }, NOT_FOUND],
  ['PATCH /groups/:id/tasks/:taskId', { ...GROUP, taskId: '$task' }, MEMBERS_ONLY],
  ['DELETE /groups/:id/tasks/:taskId', { ...GROUP, taskId: '$task' }, MEMBERS_ONLY],

  ['GET /users/:id/listings', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['GET /listings', {}, ALLOWED],
  ['GET /me/listings', {}, ALLOWED],
  ['POST /listings', LISTING_INPUT, ALLOWED],
  ['GET /listings/:id', LISTING, ALLOWED_UNLESS_BLOCKED],
  ['PUT /listings/:id', { ...LISTING, ...LISTING_INPUT }, expectUnlessBlocked(403)],
  ['POST /listings/:id/close', LISTING, expectUnlessBlocked(403)],
  ['POST /listings/:id/hire', { ...LISTING, userId: '$member' }, expectUnlessBlocked(403)],
  ['GET /enquiries/received', { listingId: '$listing' }, ALLOWED],
  ['GET /enquiries/sent', {}, ALLOWED],
  ['GET /users/:id/credits', OWNER, ALLOWED_UNLESS_BLOCKED],
  ['PATCH /me/credits/:id', { id: '$credit', isHidden: true }, NOT_FOUND],

  ['GET /events', {}, ALLOWED],
  ['GET /me/events', {}, ALLOWED],
  ['POST /events', EVENT_INPUT, ALLOWED],
  ['GET /events/:id', EVENT, ALLOWED_UNLESS_BLOCKED],
  ['PUT /events/:id', { ...EVENT, ...EVENT_INPUT }, expectUnlessBlocked(403)],
  ['POST /events/:id/cancel', EVENT, expectUnlessBlocked(403)],
  ['GET /events/:id/attendees', EVENT, expectUnlessBlocked(403)],
  ['PUT /events/:id/booking', EVENT, ALLOWED_UNLESS_BLOCKED],
  ['DELETE /events/:id/booking', EVENT, ALLOWED_UNLESS_BLOCKED],
  ['GET /me/bookings', {}, ALLOWED],
];
