// Hermes lacks `crypto.getRandomValues`, and the parts of Intl that @date-fns/tz and i18next's
// plurals need. This is the list in the README of @date-fns/tz, less `Intl.getCanonicalLocales`,
// which Hermes has. Intl gets English data only: format dates with src/core/i18n/format.ts.
import "react-native-get-random-values";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/de.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-golden-tz.js";
