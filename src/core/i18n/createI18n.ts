// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import type { DeviceLocale } from "../platform/dependencies";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const INTERFACE_LANGUAGES = ["en", "es", "fr"] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export function getInterfaceLanguage(locale: DeviceLocale): InterfaceLanguage {
  const supportedLanguages = locale.languageCodes.flatMap((code) =>
    INTERFACE_LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? "en";
}

export function createI18n(locale: DeviceLocale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: getInterfaceLanguage(locale),
    fallbackLng: "en",
    initAsync: false,
    // The texts go to Text components and notifications, never to HTML.
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: en },
      es: { translation: es },
      fr: { translation: fr },
    },
  });
  return i18n;
}
