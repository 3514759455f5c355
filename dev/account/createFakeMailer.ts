import type { Mail, Mailer } from "../../server/src/account/auth/Mailer";

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  readonly mails: Mail[];
  /** The six digits in the latest mail to `email`. Throws if there is none. */
  getLatestCode(email: string): string;
}

export function createFakeMailer(): FakeMailer {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
    },
    getLatestCode(email) {
      const code = mails
        .findLast((mail) => mail.to === email)
        ?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) {
        throw new Error(`No mail with a code was sent to ${email}`);
      }
      return code;
    },
  };
}
