import Joi from 'joi';
import { definePublicRoute } from './route';

export interface HealthInput {
  /** Also fails while a starting server still fills its search cache. */
  ready?: boolean;
}

export const healthRoutes = {
  getHealth: definePublicRoute<HealthInput, { status: 'ok' }>('get', '/health', { ready: Joi.boolean() }),
};
