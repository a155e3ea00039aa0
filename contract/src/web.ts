// What browsers, iOS and Android fetch from a profile's link.
import { linkedHandleFields } from './profiles';
import { definePublicRoute, type NoContent, type NoInput } from './route';

export const APP_SCHEME = 'crewfolk';

export const webRoutes = {
  getProfilePage: definePublicRoute<{ handle: string }, NoContent>('get', '/@:handle', linkedHandleFields),
  getFont: definePublicRoute<NoInput, NoContent>('get', '/fonts/space-grotesk.woff2', {}),
  getAppleAssociation: definePublicRoute<NoInput, object>(
    'get',
    '/.well-known/apple-app-site-association',
    {},
  ),
  getAndroidAssociation: definePublicRoute<NoInput, object>('get', '/.well-known/assetlinks.json', {}),
};
