// Hermes lacks `crypto.getRandomValues`, and the parts of Intl that @date-fns/tz and i18next's
// plurals need. The order is the one in the README of @date-fns/tz.
import "react-native-get-random-values";
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/de.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-numberformat/locale-data/de.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/locale-data/de.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";

import { getTimeZone } from "react-native-localize";

// The polyfill formats in UTC by default, which would shift the date picker's labels by a day.
const dateTimeFormat = Intl.DateTimeFormat as {
  __setDefaultTimeZone?(timeZone: string): void;
};
try {
  dateTimeFormat.__setDefaultTimeZone?.(getTimeZone());
} catch {
  // The device's zone is newer than the polyfill's data.
  dateTimeFormat.__setDefaultTimeZone?.("Europe/Berlin");
}
