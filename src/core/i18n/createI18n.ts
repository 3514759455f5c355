import { createInstance, type i18n } from "i18next";

import type { Settings } from "../../models/Settings";
import { TRANSLATIONS } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.de };
  }
}

export type Language = keyof typeof TRANSLATIONS;

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return languageCode in TRANSLATIONS;
}

/** With `system`, the first supported one of the device's languages, or else English. */
export function selectLanguage(
  setting: Settings["language"],
  deviceLanguageCodes: string[],
): Language {
  return setting === "system"
    ? (deviceLanguageCodes.find(isSupportedLanguage) ?? "en")
    : setting;
}

/** Returns an instance of its own, which translates at once. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: "en",
    resources: {
      de: { translation: TRANSLATIONS.de },
      en: { translation: TRANSLATIONS.en },
    },
    initAsync: false,
    // No translation is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
