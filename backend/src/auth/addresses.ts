import type { SignInAddress } from '@crewfolk/contract/auth';
import { createValidationError } from '@crewfolk/contract/errors';
import { normalizeDigits } from '@crewfolk/contract/text';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';
import type { AppContext } from '../core/context';
import { executeSql, type Queryable } from '../core/database';

export interface Recipient {
  channel: 'email' | 'phone';
  /** A lower-case e-mail address or an E.164 number. */
  address: string;
  formattedPhone?: string;
}

/** A number without a country code belongs to the first of `countries` in which it is valid. */
function parsePhoneNumber(text: string, countries: CountryCode[]): string {
  const digits = normalizeDigits(text).replace(/^00/, '+');
  const candidates = [undefined, ...countries]
    .flatMap((country) => parsePhoneNumberFromString(digits, country) ?? [])
    .filter((candidate) => candidate.isValid());
  if (candidates.length === 0) {
    throw createValidationError({ phone: 'Enter a mobile number, with its country code.' });
  }

  const phone = candidates.find(({ country }) => country && countries.includes(country));
  if (!phone) {
    throw createValidationError({ phone: "We can't send codes to that country yet. Use e-mail instead." });
  }
  return phone.number;
}

/** Groups the digits of an E.164 number. An e-mail address is returned unchanged. */
export function formatAddress(address: string): string {
  return parsePhoneNumberFromString(address, { extract: false })?.formatInternational() ?? address;
}

/** Whether `address` itself, not an alias of it, signs in a user who is not suspended. */
export async function isUserAddress(db: Queryable, address: string): Promise<boolean> {
  const userCount = await executeSql(
    db,
    'SELECT FROM accounts a JOIN users u ON u.auth_id = a.id WHERE a.address = $1 AND u.suspended_at IS NULL',
    [address],
  );
  return userCount > 0;
}

export function parseRecipient(
  { config, smsSender }: AppContext,
  { email, phone = '' }: SignInAddress,
): Recipient {
  if (email) return { channel: 'email', address: email };
  if (!smsSender)
    throw createValidationError({ phone: "Signing in by phone isn't available. Use e-mail instead." });
  const address = parsePhoneNumber(phone, config.smsCountries);
  return { channel: 'phone', address, formattedPhone: formatAddress(address) };
}
