import { randomUUID } from 'node:crypto';

export const TIMESTAMP = '2027-01-05T10:00:00.000Z';

export function buildRelationship(overrides) {
  return {
    following: false,
    followsYou: false,
    connection: 'none',
    canRequestAt: null,
    sentNote: null,
    threadId: null,
    mutualCount: 0,
    isSaved: false,
    ...overrides,
  };
}

/** Has the fields of every person type in the contract, so it serves as a card, a profile or a user. */
export function buildPerson(overrides) {
  return {
    id: randomUUID(),
    handle: 'kabir',
    displayName: 'Kabir Deshmukh',
    avatarUrl: null,
    disciplines: ['musician'],
    city: 'Pune',
    bio: 'Session drummer',
    hashtags: ['drums'],
    instagramHandle: 'kabir.hits',
    followerCount: 3,
    deletionRequestedAt: null,
    relationship: buildRelationship(),
    samples: [],
    sampleCount: 0,
    craft: null,
    section: null,
    matches: { displayName: [], bio: [], hashtags: [], fields: [] },
    ...overrides,
  };
}

export function buildSample(overrides) {
  return {
    id: randomUUID(),
    kind: 'instagram_link',
    url: 'https://www.instagram.com/reel/Abc/',
    caption: null,
    imageUrl: null,
    thumbnailUrl: null,
    coverUrl: null,
    file: null,
    preview: { status: 'ready', kind: 'reel', caption: 'Rooftop cypher', authorHandle: 'studio.ochre' },
    ...overrides,
  };
}

export function buildEvent(overrides) {
  const host = buildPerson();
  return {
    id: randomUUID(),
    title: 'Rooftop jam',
    description: '',
    status: 'scheduled',
    startsAt: '2099-03-14T17:30:00.000Z',
    endsAt: '2099-03-14T19:30:00.000Z',
    timeZone: 'Asia/Kolkata',
    timeZoneLabel: 'Pune time',
    disciplines: [],
    venue: 'The Loft',
    city: 'Pune',
    capacity: 3,
    bookedCount: 1,
    hostId: host.id,
    host,
    ...overrides,
  };
}

export function buildGroup(owner, otherMembers, overrides) {
  const members = [owner, ...otherMembers].map((person) => ({
    userId: person.id,
    role: person === owner ? 'owner' : 'member',
    person,
  }));
  return {
    id: randomUUID(),
    ownerId: owner.id,
    name: 'Music video',
    coverUrl: null,
    membersCanInvite: false,
    membersCanUpload: true,
    threadId: randomUUID(),
    memberCount: members.length,
    members,
    invitees: [],
    ...overrides,
  };
}
