import Joi from 'joi';
import { defineRoute, type NoContent } from './route';

export interface PushToken {
  token: string;
  platform: string;
}

export const pushRoutes = {
  /** Replaces the push token of the calling session. */
  registerToken: defineRoute<PushToken, NoContent>('put', '/me/push-token', {
    token: Joi.string()
      .pattern(/^[!-~]{1,1000}$/)
      .required(),
    platform: Joi.string().valid('ios', 'android', 'web').required(),
  }),
};
