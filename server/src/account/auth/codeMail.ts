import type { Language } from "@startklar/api-schema/account";

import type { Mail } from "./Mailer";

export const CODE_LIFETIME_MIN = 10;

const TEXTS = {
  de: {
    subject: "Dein Startklar-Code",
    signIn: "Mit diesem Code meldest du dich bei Startklar an:",
    deletion: "Mit diesem Code löschst du dein Startklar-Konto:",
    footer: `Er gilt ${CODE_LIFETIME_MIN} Minuten. Gib ihn an niemanden weiter. Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.`,
  },
  en: {
    subject: "Your Startklar code",
    signIn: "Use this code to sign in to Startklar:",
    deletion: "Use this code to delete your Startklar account:",
    footer: `It is valid for ${CODE_LIFETIME_MIN} minutes. Don't share it with anyone. If you didn't ask for a code, you can ignore this email.`,
  },
};

export interface CodeRequest {
  email: string;
  language: Language;
  purpose: "signIn" | "deletion";
}

export function buildCodeMail(
  { email, language, purpose }: CodeRequest,
  code: string,
): Mail {
  const texts = TEXTS[language];
  return {
    to: email,
    subject: texts.subject,
    text: `${texts[purpose]}\n\n${code}\n\n${texts.footer}\n`,
  };
}
