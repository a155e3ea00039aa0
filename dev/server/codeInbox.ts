import type { MailSender, SmsSender } from '@crewfolk/backend/core/context';
import type { SentCode } from '../devRoutes';

/** A fake mail and SMS sender that keeps the sign-in codes it is given. */
export class CodeInbox implements MailSender, SmsSender {
  private readonly sentCodes: SentCode[] = [];

  constructor(private readonly onCode?: (sentCode: SentCode) => void) {}

  sendMail({ to, text }: { to: string; text: string }): Promise<void> {
    const sentCode = { to, code: /\d{6,}/.exec(text)?.[0] ?? '' };
    this.sentCodes.push(sentCode);
    this.onCode?.(sentCode);
    return Promise.resolve();
  }

  sendSms(sms: { to: string; text: string }): Promise<void> {
    return this.sendMail(sms);
  }

  /** Returns the latest code sent to `address`, or to anyone. */
  findLatest(address?: string): SentCode | null {
    // An unescaped "+" in a query string arrives as a space.
    const normalize = (text: string): string => text.toLowerCase().replace(/[\s+]/g, '');
    return this.sentCodes.findLast(({ to }) => !address || normalize(to) === normalize(address)) ?? null;
  }
}
