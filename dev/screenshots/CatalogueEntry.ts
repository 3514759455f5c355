import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import type { Phone, ResetOptions } from "../preview/phone/Phone";

/**
 * One screen in one state. It starts on a new device: onboarded, with every permission granted, on
 * Monday 2027-01-11 at 20:00. Both Node and the browser load its file.
 */
export interface CatalogueEntry extends Omit<ResetOptions, "languageCode"> {
  /** Part of the file name. */
  name: string;
  /** For a screen that follows an exception, which React logs. */
  expectsConsoleErrors?: boolean;
  /** Runs in the browser. */
  setUp?(phone: Phone): Promise<unknown>;
  /** Runs in Node, after `setUp`. `t` translates into the screenshot's language. */
  interact?(page: Page, t: TFunction): Promise<unknown>;
}
