import type { Language } from "@startklar/api-schema/account";

const TEXTS = {
  de: {
    title: "Startklar-Konto löschen",
    explanation:
      "Dein Konto, dein Platz in der Familie und alles, was du geteilt hast, werden endgültig vom Server gelöscht. Termine und Wecker auf deinem Handy bleiben.",
    billing:
      "Ein Abo läuft weiter, bis du es im App Store oder bei Google Play kündigst.",
    children:
      "Ein Kind ohne E-Mail-Adresse wird gelöscht, wenn ein Admin es in der App aus der Familie entfernt.",
    emailLabel: "E-Mail-Adresse",
    sendCode: "Code senden",
    codeLabel: "Sechsstelliger Code aus der E-Mail",
    deleteAccount: "Konto endgültig löschen",
    restart: "Neuen Code anfordern",
    deleted: "Zu dieser E-Mail-Adresse gibt es jetzt kein Konto mehr.",
    invalidInput: "Das hat nicht geklappt. Bitte prüfe deine Eingabe.",
    unavailable: "Das geht gerade nicht. Bitte versuche es später noch einmal.",
  },
  en: {
    title: "Delete your Startklar account",
    explanation:
      "Your account, your place in the family and everything you shared will be permanently deleted from the server. Appointments and alarms on your phone stay.",
    billing:
      "A subscription continues until you cancel it in the App Store or on Google Play.",
    children:
      "A child without an email address is deleted when an admin removes them from the family in the app.",
    emailLabel: "Email address",
    sendCode: "Send code",
    codeLabel: "Six-digit code from the email",
    deleteAccount: "Delete account permanently",
    restart: "Request a new code",
    deleted: "There is no longer an account for this email address.",
    invalidInput: "That didn't work. Please check what you entered.",
    unavailable: "That isn't possible right now. Please try again later.",
  },
};

const STYLE = `
  :root { color-scheme: light dark; font: 1.0625rem/1.5 system-ui, sans-serif; }
  main { max-width: 32rem; margin: 2rem auto; padding: 0 1rem; }
  label, input, button { display: block; box-sizing: border-box; width: 100%; margin-top: 0.75rem; font: inherit; }
  input, button { min-height: 3rem; padding: 0 1rem; border-radius: 0.75rem; border: 1px solid GrayText; }
  button { border: 0; background: #4d51be; color: #fff; font-weight: 600; }
  [role="alert"] { font-weight: 600; }`;

export interface DeletionPage {
  step: "email" | "code" | "deleted";
  email?: string;
  error?: "invalidInput" | "unavailable";
}

function escapeHtml(text: string): string {
  return text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function renderStep(page: DeletionPage, language: Language): string {
  const texts = TEXTS[language];
  const email = escapeHtml(page.email ?? "");
  switch (page.step) {
    case "email":
      return `<p>${texts.explanation}</p><p>${texts.children}</p>
        <form method="post">
          <label>${texts.emailLabel}
            <input name="email" inputmode="email" autocapitalize="none" autocomplete="email" value="${email}" required></label>
          <button>${texts.sendCode}</button>
        </form>`;
    case "code":
      return `<p>${texts.explanation}</p>
        <form method="post">
          <input name="email" type="hidden" value="${email}">
          <label>${texts.codeLabel}
            <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
          <button>${texts.deleteAccount}</button>
        </form>
        <p><a href="account-deletion">${texts.restart}</a></p>`;
    case "deleted":
      return `<p role="status">${texts.deleted}</p>`;
  }
}

export function renderDeletionPage(
  page: DeletionPage,
  language: Language,
): string {
  const texts = TEXTS[language];
  return `<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${texts.title}</title>
        <style>${STYLE}</style>
      </head>
      <body><main>
        <h1>${texts.title}</h1>
        ${page.error ? `<p role="alert">${texts[page.error]}</p>` : ""}
        ${renderStep(page, language)}
        <p>${texts.billing}</p>
      </main></body>
    </html>`;
}
