import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { webRoutes } from '@crewfolk/contract/web';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { sendProfilePage } from './profilePage';

const FONT = readFileSync(
  createRequire(import.meta.url).resolve(
    '@fontsource-variable/space-grotesk/files/space-grotesk-latin-wght-normal.woff2',
  ),
);

export const webModule: Module = {
  routes: [
    implementRoute(webRoutes.getProfilePage, (context, { handle }) => sendProfilePage(context, handle)),
    implementRoute(webRoutes.getFont, ({ response }) => {
      response.set('Cache-Control', 'public, max-age=2592000').type('woff2').send(FONT);
    }),
    implementRoute(webRoutes.getAppleAssociation, ({ config }) => ({
      applinks: { details: [{ appIDs: config.appleAppIds, components: [{ '/': '/@*' }] }] },
    })),
    implementRoute(webRoutes.getAndroidAssociation, ({ config: { androidPackage, androidCertificates } }) => {
      const target = {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertificates,
      };
      return androidPackage ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [];
    }),
  ],
};
