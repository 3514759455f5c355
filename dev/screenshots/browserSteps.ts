import axe from "axe-core";
import { Dimensions } from "react-native";

import { sizes } from "../../src/app/spacing";
import { getMaxFontScale } from "../../src/app/typography";
import { EXAMPLE_START_MS } from "../examples/exampleTime";
import type { CatalogueEntry } from "./CatalogueEntry";

// The part of taking a screenshot that runs in the page.

const CONTROL_SELECTOR = [
  "input:not([type=checkbox])",
  "textarea",
  ...["button", "checkbox", "link", "radio", "switch", "tab"].map(
    (role) => `[role=${role}]`,
  ),
].join();

const getDimensions = Dimensions.get.bind(Dimensions);

/** Applies to components that mount from now on. */
export function reportFontScale(fontScale: number): void {
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });
}

export async function setUpEntry(
  filePath: string,
  name: string,
  languageCode: string,
): Promise<void> {
  const { phone } = window;
  const { entries }: { entries: CatalogueEntry[] } = await import(
    /* @vite-ignore */ `/@fs${filePath}`
  );
  const {
    nowMs = EXAMPLE_START_MS,
    permissionStatus = "granted",
    settings,
    storageEntries,
    setUp,
  } = entries.find((entry) => entry.name === name)!;
  await Promise.all([
    phone.sendControl("/clock", { nowMs }),
    phone.sendControl("/realtime", {}),
    phone.sendControl("/timetable", { variant: "regular" }),
    phone.sendControl("/weather", {
      weather: { condition: "rain", temperatureCelsius: 4 },
    }),
  ]);
  await phone.reset({
    nowMs,
    permissionStatus,
    storageEntries,
    languageCode,
    settings: { isOnboardingComplete: true, ...settings },
  });
  await setUp?.(phone);
  await phone.settle();
}

/** Imitates the system's font size, which react-native-web ignores. */
export function scaleFonts(fontScale: number): void {
  const texts = [
    ...document.querySelectorAll<HTMLElement>(
      "[dir=auto], [dir=auto] span, input, textarea",
    ),
  ]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontFamily,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    })
    .filter(
      ({ element, fontFamily }) =>
        fontFamily.startsWith("Figtree") && !element.closest("[role=tablist]"),
    );
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getMaxFontScale(fontSize));
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** The serious and critical findings of axe-core, one line each. */
export async function findAccessibilityViolations(): Promise<string[]> {
  const { violations } = await axe.run(
    { include: "body", exclude: "#status-bar" },
    {
      resultTypes: ["violations"],
      rules: {
        // A phone scrolls by touch and by screen reader, not by keyboard focus.
        "scrollable-region-focusable": { enabled: false },
        // React Native's `Modal` has no name, and only react-native-web gives it the dialog role.
        "aria-dialog-name": { enabled: false },
      },
    },
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ any, all, none, html }) =>
          `${id}: ${[...any, ...all, ...none][0]?.message} ${html.replace(/ (class|style|dir)="[^"]*"/g, "").slice(0, 140)}`,
      ),
    );
}

/** The controls that are narrower or lower than a touch target, one line each. */
export function findSmallTouchTargets(): string[] {
  // A calendar's week of seven full targets does not fit 320 dp.
  const minWidth = Math.min(
    sizes.touchTarget,
    Math.floor(window.innerWidth / 7),
  );
  return [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter(
      (control) =>
        control.checkVisibility() &&
        !control.closest("[aria-hidden=true]") &&
        (control.offsetWidth < minWidth ||
          control.offsetHeight < sizes.touchTarget),
    )
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `touch-target: ${offsetWidth}x${offsetHeight} "${ariaLabel ?? textContent}"`,
    );
}
