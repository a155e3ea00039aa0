import { Counter, type Registry } from 'prom-client';
import type { AppContext } from './context';

/** A Prometheus counter that an area declares as a constant. */
export interface CounterMetric<Label extends string> {
  name: string;
  help: string;
  labelNames: Label[];
}

/** A Prometheus gauge that an area lists in its module. It is read on each scrape. */
export interface GaugeMetric {
  name: string;
  help: string;
  read: (context: AppContext) => number | Promise<number>;
}

export function incrementCounter<Label extends string>(
  { metrics }: { metrics: Registry },
  metric: CounterMetric<Label>,
  labels: Record<Label, string>,
): void {
  const counter = metrics.getSingleMetric(metric.name) as Counter | undefined;
  (counter ?? new Counter<string>({ ...metric, registers: [metrics] })).inc(labels);
}
