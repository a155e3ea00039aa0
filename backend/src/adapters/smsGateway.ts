import axios from 'axios';
import type { SmsSender } from '../core/context';

const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts `{to, text}` as JSON. Any 2xx response counts as sent. */
export function createSmsGatewaySender(gatewayUrl: string, bearerToken?: string): SmsSender {
  const headers = bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
  return {
    async sendSms(sms) {
      await axios.post(gatewayUrl, sms, { headers, timeout: GATEWAY_TIMEOUT_MS, maxRedirects: 0 });
    },
  };
}
