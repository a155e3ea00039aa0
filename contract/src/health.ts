import { definePublicRoute, type NoInput } from './route';

export const healthRoutes = {
  getHealth: definePublicRoute<NoInput, { status: 'ok' }>('get', '/health', {}),
};
