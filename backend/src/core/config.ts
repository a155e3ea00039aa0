import { resolve } from 'node:path';
import { bool, cleanEnv, makeValidator, num, str, url, type ReporterOptions } from 'envalid';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/mobile';

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  secretKey: string;
  mediaDirectory: string;
  logLevel: string;
  corsOrigins: string[];
  /** `null` trusts every proxy that has a loopback or private address. */
  trustedProxyCount: number | null;
  codesPerIpPerHour: number;
  smsCountries: CountryCode[];
  smsDailyLimit: number;
  isInstagramFetchEnabled: boolean;
  instagramFetchesPerMinute: number;
  appStoreUrl: string | undefined;
  playStoreUrl: string | undefined;
  appleAppIds: string[];
  androidPackage: string | undefined;
  androidCertificates: string[];
  searchCacheMegabytes: number;
  storageQuotaMegabytes: number;
  minFreeDiskMegabytes: number;
  profilesPerDay: number;
  metricsHost: string;
  /** `null` serves no metrics. */
  metricsPort: number | null;
}

const MIN_SECRET_LENGTH = 32;

const splitList = (value: string): string[] => value.split(/[\s,]+/).filter(Boolean);

const validateList = makeValidator(splitList);

const validateSecret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters`);
  return value;
});

const validatePositiveInteger = makeValidator((value) => {
  if (!/^[1-9]\d*$/.test(String(value).trim())) throw new Error('must be a positive integer');
  return Number(value);
});

const validateCountryList = makeValidator((value) =>
  splitList(value.toUpperCase()).map((code) => {
    if (!isSupportedCountry(code)) throw new Error(`"${code}" is not an ISO 3166-1 alpha-2 country code`);
    return code;
  }),
);

/** An error that the operator fixes; entry points print its message without a stack trace. */
export class ConfigError extends Error {}

/** An envalid reporter that names every missing or invalid variable. */
export function throwOnInvalidEnvironment({ errors }: ReporterOptions<Record<string, unknown>>): void {
  const lines = Object.entries(errors).map(
    ([name, error]) => `  ${name}: ${error?.name === 'EnvMissingError' ? 'not set' : error?.message}`,
  );
  if (lines.length > 0) throw new ConfigError(['Invalid environment variables:', ...lines].join('\n'));
}

export const ENVIRONMENT_VALIDATORS = {
  DATABASE_URL: str(),
  DATABASE_POOL_SIZE: num({ default: 10 }),
  HOST: str({ default: '0.0.0.0' }),
  PORT: num({ default: 4000 }),
  SECRET_KEY: validateSecret(),
  MEDIA_DIR: str(),
  LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  CORS_ORIGINS: validateList({ default: [] }),
  TRUSTED_PROXY_COUNT: num({ default: undefined }),
  CODES_PER_IP_PER_HOUR: num({ default: 1000 }),
  SMS_COUNTRIES: validateCountryList({ default: ['IN'] }),
  SMS_DAILY_LIMIT: num({ default: 1000 }),
  INSTAGRAM_PREVIEWS: bool({ default: true }),
  INSTAGRAM_FETCHES_PER_MINUTE: validatePositiveInteger({ default: 120 }),
  APP_STORE_URL: url({ default: undefined }),
  PLAY_STORE_URL: url({ default: undefined }),
  APPLE_APP_IDS: validateList({ default: [] }),
  ANDROID_PACKAGE: str({ default: undefined }),
  ANDROID_CERTIFICATES: validateList({ default: [] }),
  SEARCH_CACHE_MB: validatePositiveInteger({ default: 72 }),
  STORAGE_QUOTA_MB: validatePositiveInteger({ default: 2048 }),
  MIN_FREE_DISK_MB: validatePositiveInteger({ default: 1024 }),
  PROFILES_PER_DAY: validatePositiveInteger({ default: 5000 }),
  METRICS_HOST: str({ default: '127.0.0.1' }),
  METRICS_PORT: num({ default: undefined }),
};

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const env = cleanEnv(environment, ENVIRONMENT_VALIDATORS, { reporter: throwOnInvalidEnvironment });
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    host: env.HOST,
    port: env.PORT,
    secretKey: env.SECRET_KEY,
    mediaDirectory: resolve(env.MEDIA_DIR),
    logLevel: env.LOG_LEVEL,
    corsOrigins: env.CORS_ORIGINS,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT ?? null,
    codesPerIpPerHour: env.CODES_PER_IP_PER_HOUR,
    smsCountries: env.SMS_COUNTRIES,
    smsDailyLimit: env.SMS_DAILY_LIMIT,
    isInstagramFetchEnabled: env.INSTAGRAM_PREVIEWS,
    instagramFetchesPerMinute: env.INSTAGRAM_FETCHES_PER_MINUTE,
    appStoreUrl: env.APP_STORE_URL,
    playStoreUrl: env.PLAY_STORE_URL,
    appleAppIds: env.APPLE_APP_IDS,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertificates: env.ANDROID_CERTIFICATES,
    searchCacheMegabytes: env.SEARCH_CACHE_MB,
    storageQuotaMegabytes: env.STORAGE_QUOTA_MB,
    minFreeDiskMegabytes: env.MIN_FREE_DISK_MB,
    profilesPerDay: env.PROFILES_PER_DAY,
    metricsHost: env.METRICS_HOST,
    metricsPort: env.METRICS_PORT ?? null,
  };
}
