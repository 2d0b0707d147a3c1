import { createPrivateKey } from 'node:crypto';

import type { Logger } from 'pino';
import { z } from 'zod';

import { StartupError } from './startup';

const commaSeparatedList = z.string().transform(list => list.split(',').map(item => item.trim()));

/** The content of a .p8 file. Its line breaks may be written as \n. */
const es256PrivateKey = z
  .string()
  .transform((pem, context) => {
    try {
      return createPrivateKey(pem.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('is not a PEM private key');
      return z.NEVER;
    }
  })
  .refine(key => key.asymmetricKeyDetails?.namedCurve === 'prime256v1', 'is not a P-256 key');

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const configSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SUPPORT_EMAIL: z.email({ pattern: z.regexes.html5Email }),
  MEDIA_DIR: z.string(),
  TRUSTED_PROXIES: commaSeparatedList
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  APP_STORE_ALLOW_SANDBOX: z.stringbool().default(false),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: es256PrivateKey.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  APNS_TEAM_ID: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_PRIVATE_KEY: es256PrivateKey.optional(),
  APNS_TOPIC: z.string().optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: es256PrivateKey.optional(),
  GOOGLE_CLIENT_IDS: commaSeparatedList.optional(),
  IOS_APP_IDS: commaSeparatedList.default([]),
  ANDROID_CERT_FINGERPRINTS: commaSeparatedList.default([]),
});

export type Config = z.infer<typeof configSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(nonEmptyVariables, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new StartupError(
      ['Invalid environment variables (see .env.example):', ...problems].join('\n'),
    );
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** For commands that need only the database. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

/** Reads an optional integration's variables. Returns null when none is set, and throws a StartupError when only some are. */
export function readVariableGroup<Name extends keyof Config>(
  config: Config,
  logger: Logger,
  integrationName: string,
  names: readonly Name[],
): Pick<Required<Config>, Name> | null {
  const missingNames = names.filter(name => config[name] === undefined);
  if (missingNames.length === names.length) {
    logger.info(`${integrationName} is off because these are not set: ${names.join(', ')}`);
    return null;
  }
  if (missingNames.length > 0) {
    throw new StartupError(
      `${integrationName} is partly configured. Also set ${missingNames.join(', ')}.`,
    );
  }
  return config as Required<Config>;
}
