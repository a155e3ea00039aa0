import type { Module } from '../core/module';

export const accountModule: Module = { routes: [] };
