import type { Module } from '../core/module';

export const pushModule: Module = { routes: [] };
