import { Resource } from '@/api/resource';

/** The lists of requests, connections, follows and blocks. */
export const connections = new Resource({ isLive: true, changesOn: ['relationship:changed'] });
