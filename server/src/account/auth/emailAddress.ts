import { domainToASCII, domainToUnicode } from "node:url";

import { AccountError } from "../AccountError";

/** The form that identifies an account and that SMTP accepts: `müller.de` is `xn--mller-kva.de`. */
export function toAsciiAddress(email: string): string {
  const [localPart, domain] = email.split("@");
  const asciiDomain = domainToASCII(domain);
  if (!asciiDomain) {
    throw new AccountError("invalid_request", "email has an invalid domain");
  }
  return `${localPart}@${asciiDomain}`;
}

export function toUnicodeAddress(email: string): string {
  const [localPart, domain] = email.split("@");
  return `${localPart}@${domainToUnicode(domain)}`;
}
