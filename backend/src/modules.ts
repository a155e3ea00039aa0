import { accountModule } from './account/module';
import { authModule } from './auth/module';
import { chatModule } from './chat/module';
import { connectionsModule } from './connections/module';
import { coreModule } from './core/coreModule';
import type { Module } from './core/module';
import { eventsModule } from './events/module';
import { groupsModule } from './groups/module';
import { instagramModule } from './instagram/module';
import { marketplaceModule } from './marketplace/module';
import { mediaModule } from './media/module';
import { notificationsModule } from './notifications/module';
import { profilesModule } from './profiles/module';
import { pushModule } from './push/module';
import { samplesModule } from './samples/module';
import { searchModule } from './search/module';
import { shortlistsModule } from './shortlists/module';
import { supportModule } from './support/module';
import { webModule } from './web/module';

export const MODULES: Module[] = [
  coreModule,
  searchModule,
  authModule,
  profilesModule,
  mediaModule,
  samplesModule,
  instagramModule,
  connectionsModule,
  pushModule,
  groupsModule,
  shortlistsModule,
  marketplaceModule,
  eventsModule,
  // Hooks run in this order, and threads are locked after groups, listings and events.
  chatModule,
  supportModule,
  accountModule,
  notificationsModule,
  webModule,
];
