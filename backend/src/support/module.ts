import type { Module } from '../core/module';

export const supportModule: Module = { routes: [] };
