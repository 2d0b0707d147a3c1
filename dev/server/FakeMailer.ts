import type { Mail, Mailer } from '../../server/src/adapters/mailer';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  /** Without `email`, considers the mails to every address. */
  findLatestSignInCode(email?: string): string | undefined {
    return this.sentMails
      .filter(mail => email === undefined || mail.to === email)
      .map(mail => /^\d{6}\b/.exec(mail.subject)?.[0])
      .findLast(code => code !== undefined);
  }
}
