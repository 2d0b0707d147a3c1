import { existsSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const ENV_FILE_PATH = path.join(REPOSITORY_ROOT, '.env');

/** Returns the process environment and .env, with development defaults for variables that are unset or empty. */
export function getDevEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const port = process.env.PORT || '3000';
  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sidefoot_dev',
    PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    AUTH_SECRET: 'development-only-secret-0123456789abcdef',
    SMTP_URL: 'smtp://localhost:2525',
    MAIL_FROM: 'Sidefoot <no-reply@sidefoot.example>',
    SUPPORT_EMAIL: 'support@sidefoot.example',
    MEDIA_DIR: path.join(REPOSITORY_ROOT, '.data/media'),
    LOG_LEVEL: 'warn',
    ...Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== '')),
  };
}
