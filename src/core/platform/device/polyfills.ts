// Hermes lacks `crypto.getRandomValues`, and the `Intl.PluralRules` that i18next needs. It has the
// one part of Intl that `tzOffset` needs; see "Time zone data" in docs/architecture.md.
import "react-native-get-random-values";
import "intl-pluralrules";
