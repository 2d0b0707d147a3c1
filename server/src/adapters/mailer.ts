import { createTransport } from 'nodemailer';

import type { Config } from '../config';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport
        .sendMail({ from: config.MAIL_FROM, ...mail })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The original message can quote the recipient's address, which must not be logged.
          throw new Error(
            `SMTP delivery failed (code=${error.code}, responseCode=${error.responseCode})`,
          );
        });
    },
  };
}
