import { en } from "../../src/core/i18n/locales/en";
import { es } from "../../src/core/i18n/locales/es";
import { fr } from "../../src/core/i18n/locales/fr";

/** Returns "key: placeholders" for every text. */
function listSignatures(texts, prefix = "") {
  return Object.entries(texts)
    .flatMap(([key, value]) =>
      typeof value === "string"
        ? `${prefix}${key}: ${(value.match(/{{(?!count)\w+/g) ?? []).sort()}`
        : listSignatures(value, `${prefix}${key}.`),
    )
    .sort();
}

test.each([
  ["Spanish", es],
  ["French", fr],
])("%s has every English text, with the same placeholders", (_, texts) => {
  expect(listSignatures(texts)).toEqual(listSignatures(en));
});
