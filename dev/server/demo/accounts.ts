import type { UserContext } from '@crewfolk/backend/core/context';
import type { DevStatus } from '../../devRoutes';

/** Returns the context in which the demo creator with this handle acts. */
export type GetActor = (handle: string) => UserContext;

export function getDemoEmail(handle: string): string {
  return `${handle}@crewfolk.test`;
}

export const DEMO_ACCOUNTS: DevStatus['accounts'] = [
  { email: getDemoEmail('rhea'), description: 'Director, with requests and chats' },
  { email: getDemoEmail('kabir'), description: 'Drummer in Pune' },
  { email: getDemoEmail('meera'), description: 'Dancer and choreographer' },
  { email: getDemoEmail('tara'), description: 'Dancer, under 18' },
];
