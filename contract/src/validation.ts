import Joi from 'joi';
import { createValidationError, type FieldErrors } from './errors';

export type FieldSchemas<Input> = Record<keyof Input, Joi.Schema>;
export type ObjectSchema<Input> = Joi.ObjectSchema<Input>;
export type ValidationResult<Input> = { value: Input; errors: null } | { value: null; errors: FieldErrors };

const PREFERENCES: Joi.ValidationOptions = {
  abortEarly: false,
  stripUnknown: { objects: true },
  errors: { wrap: { label: false, array: false } },
  messages: {
    'any.required': '{#label} is required.',
    'any.only': '{#label} must be one of: {#valids}.',
    'array.base': '{#label} must be a list.',
    'boolean.base': '{#label} must be true or false.',
    'number.base': '{#label} must be a number.',
    'object.base': '{#label} must be an object.',
    'string.base': '{#label} must be text.',
    'string.empty': '{#label} is required.',
    'string.max': '{#label} is too long.',
    'string.pattern.base': '{#label} is not valid.',
  },
};

export function buildObjectSchema<Input>(fields: FieldSchemas<Input>): ObjectSchema<Input> {
  return Joi.object<Input>(fields).required().label('The request').prefs(PREFERENCES);
}

export function validateInput<Input>(schema: ObjectSchema<Input>, input: unknown): ValidationResult<Input> {
  const result = schema.validate(input);
  if (!result.error) return { value: result.value, errors: null };

  const errors: FieldErrors = {};
  for (const { path, message } of result.error.details) errors[path[0] ?? 'request'] ??= message;
  return { value: null, errors };
}

/** Returns the normalized input, or throws a 422 that names the invalid fields. */
export function parseInput<Input>(schema: ObjectSchema<Input>, input: unknown): Input {
  const result = validateInput(schema, input);
  if (result.errors) throw createValidationError(result.errors);
  return result.value;
}

/** Fails a custom rule. `message` is passed as a variable so that joi never evaluates it as a template. */
export function reportInvalid(helpers: Joi.CustomHelpers, message: string): Joi.ErrorReport {
  return helpers.message({ custom: '{#message}' }, { message });
}
