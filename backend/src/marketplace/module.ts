import type { Module } from '../core/module';

export const marketplaceModule: Module = { routes: [] };
