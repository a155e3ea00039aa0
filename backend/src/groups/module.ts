import type { Module } from '../core/module';

export const groupsModule: Module = { routes: [] };
