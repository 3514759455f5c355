import { de, enGB, registerTranslation } from "react-native-paper-dates";

registerTranslation("de", de);
registerTranslation("en", enGB);
