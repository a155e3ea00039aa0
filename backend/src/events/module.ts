import type { Module } from '../core/module';

export const eventsModule: Module = { routes: [] };
