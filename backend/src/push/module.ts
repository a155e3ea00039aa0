import { pushRoutes } from '@crewfolk/contract/push';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { registerPushToken } from './tokens';

export const pushModule: Module = { routes: [implementRoute(pushRoutes.registerToken, registerPushToken)] };
