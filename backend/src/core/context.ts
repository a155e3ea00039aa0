import type { Agent } from 'node:https';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { PostingCache } from '../search/postings/cache';
import type { Admission } from './admission';
import type { Config } from './config';
import type { Database } from './database';
import type { HealthMonitor } from './health';
import type { RunHook } from './hooks';
import type { EnforceProfileLimit } from './profileLimit';
import type { GetRateLimiter } from './rateLimits';
import type { SocketServer } from './rooms';

export interface MailSender {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  sendSms(sms: { to: string; text: string }): Promise<void>;
}

/** The external dependencies that an entry point injects. */
export interface Services {
  logger: Logger;
  mailSender: MailSender;
  /** `null` turns off sign-in by phone. */
  smsSender: SmsSender | null;
  /** Opens the connections of the Instagram preview fetcher. */
  instagramAgent: Agent;
}

export interface AppContext extends Services {
  config: Config;
  db: Database;
  io: SocketServer;
  postingCache: PostingCache;
  metrics: Registry;
  health: HealthMonitor;
  admission: Admission;
  enforceProfileLimit: EnforceProfileLimit;
  getRateLimiter: GetRateLimiter;
  runHook: RunHook;
}

/** The context of an action by an active, onboarded user. */
export interface UserContext extends AppContext {
  viewerId: string;
}
