import type { Topic } from './events';
import type { Hooks } from './hooks';
import type { Job } from './jobs';
import type { RouteHandler } from './routes';
import type { CommandHandler } from './sockets';

/** Everything that one area contributes to the server. */
export interface Module {
  routes: RouteHandler[];
  commands?: CommandHandler[];
  topics?: Topic<never>[];
  jobs?: Job<never>[];
  hooks?: Hooks;
}
