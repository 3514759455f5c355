export interface Mail {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}
