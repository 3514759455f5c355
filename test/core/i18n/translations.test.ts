import { createI18n, selectLanguage } from "../../../src/core/i18n/createI18n";
import { TRANSLATIONS } from "../../../src/core/i18n/translations";

/** Maps each key path to the sorted placeholders of its text. */
function collectPlaceholders(node, keyPath = "") {
  if (typeof node === "string") {
    return { [keyPath]: [...new Set(node.match(/{{.+?}}/g))].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) =>
      collectPlaceholders(child, `${keyPath}.${key}`),
    ),
  );
}

test("German and English have the same keys and placeholders", () => {
  expect(collectPlaceholders(TRANSLATIONS.en)).toEqual(
    collectPlaceholders(TRANSLATIONS.de),
  );
});

test("instances keep their own language", async () => {
  const first = createI18n("de");
  const second = createI18n("de");

  await second.changeLanguage("en");

  expect([first.t("common.save"), second.t("common.save")]).toEqual([
    "Speichern",
    "Save",
  ]);
});

test("a user's text is inserted as it is", () => {
  const label = "<b>Tom & {{label}} $t(common.save)";

  expect(createI18n("de").t("common.increase", { label })).toBe(
    `${label}: mehr`,
  );
});

test.each([
  ["system", ["tr", "de", "en"], "de"],
  ["system", ["fr"], "en"],
  ["en", ["de"], "en"],
])(
  "setting %s on a device with %j selects %s",
  (setting, languageCodes, expectedLanguage) => {
    expect(selectLanguage(setting, languageCodes)).toBe(expectedLanguage);
  },
);
