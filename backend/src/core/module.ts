import type { AppContext } from './context';
import type { Hooks } from './hooks';
import type { Job } from './jobs';
import type { GaugeMetric } from './metrics';
import type { RouteHandler } from './routes';
import type { CommandHandler } from './sockets';
import type { Topic } from './topics';

/** Everything that one area contributes to the server. */
export interface Module {
  routes: RouteHandler[];
  commands?: CommandHandler[];
  topics?: Topic<never>[];
  jobs?: Job<never>[];
  hooks?: Hooks;
  gauges?: GaugeMetric[];
  /** Runs before the server listens. Returns a function that releases what it started. */
  start?: (context: AppContext) => () => Promise<void>;
}
