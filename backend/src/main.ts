import { cleanEnv, str, url } from 'envalid';
import { createSmsGatewaySender } from './adapters/smsGateway';
import { createSmtpSender } from './adapters/smtp';
import { ENVIRONMENT_VALIDATORS, loadConfig, throwOnInvalidEnvironment } from './core/config';
import { createLogger } from './core/logger';
import { runServerProcess } from './core/process';
import { createPublicInternetAgent } from './instagram/httpClient';
import { startServer } from './server';

await runServerProcess(async () => {
  // Validated together with the core variables, so one failed start names everything that is missing.
  const env = cleanEnv(
    process.env,
    {
      ...ENVIRONMENT_VALIDATORS,
      SMTP_URL: str(),
      MAIL_FROM: str(),
      SMS_GATEWAY_URL: url({ default: undefined }),
      SMS_GATEWAY_TOKEN: str({ default: undefined }),
    },
    { reporter: throwOnInvalidEnvironment },
  );
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);

  const server = await startServer(config, {
    logger,
    mailSender: createSmtpSender(env.SMTP_URL, env.MAIL_FROM),
    smsSender: env.SMS_GATEWAY_URL
      ? createSmsGatewaySender(env.SMS_GATEWAY_URL, env.SMS_GATEWAY_TOKEN)
      : null,
    instagramAgent: createPublicInternetAgent(),
  });
  logger.info({ host: config.host, port: server.port }, 'server listening');
  return server;
});
