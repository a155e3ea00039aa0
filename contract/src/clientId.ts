import Joi from 'joi';

export interface ClientIdInput {
  /** Chosen by the client. Sending the same one again returns the first record. */
  clientId?: string;
}

export const clientIdSchema = Joi.string().pattern(/^[ -~]{1,100}$/);
export const clientIdFields = { clientId: clientIdSchema.empty(null) };
