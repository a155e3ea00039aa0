import type { SignInAddress } from '@crewfolk/contract/auth';
import { createValidationError } from '@crewfolk/contract/errors';
import { normalizeDigits } from '@crewfolk/contract/text';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';
import type { AppContext } from '../core/context';

export interface Recipient {
  channel: 'email' | 'phone';
  /** A lower-case e-mail address or an E.164 number. */
  address: string;
}

/** A number without a country code is tried as a national number of each served country. */
function parsePhoneNumber(text: string, countries: CountryCode[]): string {
  const digits = normalizeDigits(text).replace(/^00/, '+');
  const candidates = [undefined, ...countries]
    .flatMap((country) => parsePhoneNumberFromString(digits, country) ?? [])
    .filter((candidate) => candidate.isValid());
  const [phone] = candidates;

  if (!phone) throw createValidationError({ phone: 'Enter a mobile number, with its country code.' });
  if (candidates.some((candidate) => candidate.number !== phone.number)) {
    throw createValidationError({ phone: 'That number exists in several countries. Add your country code.' });
  }
  if (!phone.country || !countries.includes(phone.country)) {
    throw createValidationError({ phone: "We can't send codes to that country yet. Use e-mail instead." });
  }
  return phone.number;
}

export function parseRecipient(
  { config, smsSender }: AppContext,
  { email, phone = '' }: SignInAddress,
): Recipient {
  if (email) return { channel: 'email', address: email };
  if (!smsSender)
    throw createValidationError({ phone: "Signing in by phone isn't available. Use e-mail instead." });
  return { channel: 'phone', address: parsePhoneNumber(phone, config.smsCountries) };
}
