import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { createFakeMailer, type FakeMailer } from "./createFakeMailer";

export interface SmtpInbox extends Pick<FakeMailer, "mails" | "getLatestCode"> {
  smtpUrl: string;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps every mail in memory. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const { mails, sendMail, getLatestCode } = createFakeMailer();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = "", text = "" }) =>
          sendMail({
            to: envelope.rcptTo.map(({ address }) => address).join(),
            subject,
            text,
          }),
        )
        .then(() => callback(), callback);
    },
  });
  smtpServer.on("error", (error) =>
    console.warn(`SMTP inbox: ${error.message}`),
  );
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    mails,
    getLatestCode,
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
