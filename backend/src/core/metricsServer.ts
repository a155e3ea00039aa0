import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import pTimeout from 'p-timeout';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { AppContext } from './context';
import type { GaugeMetric } from './metrics';

interface MetricsServer {
  port: number;
  stop(): Promise<void>;
}

const GAUGE_TIMEOUT_MS = 3000;

/** Returns NaN on failure, because the other metrics matter most while the database is down. */
async function readGauge(context: AppContext, { name, read }: GaugeMetric): Promise<number> {
  try {
    return await pTimeout(Promise.resolve(read(context)), { milliseconds: GAUGE_TIMEOUT_MS });
  } catch (error) {
    context.logger.warn({ err: error, gauge: name }, 'gauge read failed');
    return NaN;
  }
}

/** Serves `GET /metrics` for Prometheus on its own port. Returns `null` if no port is configured. */
export async function startMetricsServer(
  context: AppContext,
  gauges: GaugeMetric[],
): Promise<MetricsServer | null> {
  const { metrics, config } = context;
  if (config.metricsPort === null) return null;

  collectDefaultMetrics({ register: metrics });
  for (const gauge of gauges) {
    new Gauge({
      name: gauge.name,
      help: gauge.help,
      registers: [metrics],
      async collect() {
        this.set(await readGauge(context, gauge));
      },
    });
  }

  const server = express()
    .get('/metrics', async (_request, response) => {
      response.type(metrics.contentType).send(await metrics.metrics());
    })
    .listen(config.metricsPort, config.metricsHost);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
