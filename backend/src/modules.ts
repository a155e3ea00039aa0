import { authModule } from './auth/module';
import { chatModule } from './chat/module';
import { connectionsModule } from './connections/module';
import { healthModule } from './core/health';
import type { Module } from './core/module';
import { instagramModule } from './instagram/module';
import { mediaModule } from './media/module';
import { notificationsModule } from './notifications/module';
import { profilesModule } from './profiles/module';
import { samplesModule } from './samples/module';
import { searchModule } from './search/module';

export const MODULES: Module[] = [
  healthModule,
  searchModule,
  authModule,
  profilesModule,
  mediaModule,
  samplesModule,
  instagramModule,
  connectionsModule,
  chatModule,
  notificationsModule,
];
