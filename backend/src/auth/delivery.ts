import { CODE_LIFETIME_MINUTES } from '@crewfolk/contract/auth';
import type { AppContext } from '../core/context';
import type { Recipient } from './addresses';

/** The properties with which nodemailer and axios classify a failure. */
interface DeliveryError {
  code?: string;
  responseCode?: number;
  status?: number;
}

/** Resolves with whether the mail server or the SMS gateway accepted the code. Never rejects. */
export async function deliverCode(
  { logger, mailSender, smsSender }: AppContext,
  { channel, address }: Recipient,
  code: string,
): Promise<boolean> {
  const text = `${code} is your Crewfolk sign-in code. It works for ${CODE_LIFETIME_MINUTES} minutes. Never share it.`;
  try {
    if (channel === 'phone') await smsSender?.sendSms({ to: address, text });
    else await mailSender.sendMail({ to: address, subject: 'Your Crewfolk sign-in code', text });
    return true;
  } catch (error) {
    // The message is left out, because a mail server's refusal quotes the recipient.
    const { code: errorCode, responseCode, status } = error as DeliveryError;
    logger.error({ channel, errorCode, status: responseCode ?? status }, 'sign-in code delivery failed');
    return false;
  }
}
