import deDevice from "./locales/de/device.json";
import deEditor from "./locales/de/editor.json";
import deFamily from "./locales/de/family.json";
import deMorning from "./locales/de/morning.json";
import dePlanner from "./locales/de/planner.json";
import deProgress from "./locales/de/progress.json";
import deUi from "./locales/de/ui.json";
import enDevice from "./locales/en/device.json";
import enEditor from "./locales/en/editor.json";
import enFamily from "./locales/en/family.json";
import enMorning from "./locales/en/morning.json";
import enPlanner from "./locales/en/planner.json";
import enProgress from "./locales/en/progress.json";
import enUi from "./locales/en/ui.json";

export const TRANSLATIONS = {
  de: {
    ...deDevice,
    ...deEditor,
    ...deFamily,
    ...deMorning,
    ...dePlanner,
    ...deProgress,
    ...deUi,
  },
  en: {
    ...enDevice,
    ...enEditor,
    ...enFamily,
    ...enMorning,
    ...enPlanner,
    ...enProgress,
    ...enUi,
  },
};
