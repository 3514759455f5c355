import { readFile } from "node:fs/promises";

import { launchChromium } from "../dev/screenshots/launchChromium";

// Renders assets/icon/mark.svg into the launcher icons and launch screen marks of both platforms.

const BACKGROUND_COLOR = "#4D51BE";
const ANDROID_RESOURCES = "android/design/src/main/res";
const IOS_IMAGES = "ios/Startklar/Images.xcassets";
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** A launcher shows 72 of the mark's 108 units. */
const MARK_SCALE = 108 / 72;

interface Image {
  path: string;
  sizePx: number;
  background: "square" | "circle" | "none";
  /** The part of the image's width that the icon takes. */
  iconFraction: number;
}

const IMAGES: Image[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]): Image[] => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      background: "none",
      iconFraction: 1 / MARK_SCALE,
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/splash_mark.png`,
      sizePx: 288 * scale,
      background: "circle",
      iconFraction: 0.5,
    },
  ]),
  {
    path: `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    background: "square",
    iconFraction: 1,
  },
  ...[2, 3].map((scale): Image => ({
    path: `${IOS_IMAGES}/SplashMark.imageset/SplashMark@${scale}x.png`,
    sizePx: 120 * scale,
    background: "circle",
    iconFraction: 1,
  })),
];

function buildHtml(
  markSvg: string,
  { sizePx, background, iconFraction }: Image,
): string {
  const iconPx = sizePx * iconFraction;
  const centered = "display:flex;align-items:center;justify-content:center";
  const fill =
    background === "none"
      ? ""
      : `background:${BACKGROUND_COLOR};border-radius:${background === "circle" ? "50%" : 0}`;
  return `<style>svg{flex:none;width:${iconPx * MARK_SCALE}px;height:${iconPx * MARK_SCALE}px}</style>
    <body style="${centered};margin:0;height:100vh;overflow:hidden"><div style="${centered};width:${iconPx}px;height:${iconPx}px;${fill}">${markSvg}</div></body>`;
}

async function main(): Promise<void> {
  const markSvg = await readFile("assets/icon/mark.svg", "utf8");
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(buildHtml(markSvg, image));
      // The App Store refuses an icon with an alpha channel.
      await page.screenshot({
        path: image.path,
        omitBackground: image.background !== "square",
      });
    }
  } finally {
    await browser.close();
  }
}

void main();
