/** Writes the licence notices of the app's npm packages, native libraries and fonts. Usage: npm run licenses */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildReleaseBundle, PROJECT_DIRECTORY } from "./buildReleaseBundle";
import { NATIVE_LIBRARIES } from "./native/nativeLibraries";

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "src/generated/notices.json");
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying)([.-].*)?$/i;
const COPYRIGHT_LINE_PATTERN =
  /^\s*Copyright\s+(\([cC]\)|©|\d{4}|(?!Holder|License)[A-Z])/;
const TITLE_LINE_PATTERN =
  /^[\s*#(]*(the )?(mit|isc|bsd [23]-clause)( licen[cs]e)?( \((mit|expat)\))?[\s*#):]*$|^[\s#]*(licen[cs]e|all rights reserved\.?|[=-]+)\s*$/i;

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  author?: string | { name?: string };
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  license: string;
  copyright: string;
  /** Empty if the package ships no licence file. */
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
}

/** The direct dependencies, which include all native modules, and whatever Metro bundles with them. */
function listPackageDirectories(): string[] {
  const directDirectories = Object.keys(
    readManifest(PROJECT_DIRECTORY).dependencies ?? {},
  ).map((name) => `node_modules/${name}`);
  const bundledDirectories = (["android", "ios"] as const)
    .flatMap((platform) => buildReleaseBundle(platform).sourcePaths)
    .flatMap((sourcePath) => sourcePath.match(PACKAGE_PATH_PATTERN) ?? []);
  return [...new Set([...directDirectories, ...bundledDirectories])]
    .map((directory) => path.join(PROJECT_DIRECTORY, directory))
    .filter((directory) => !readManifest(directory).private);
}

/** Separates the copyright lines, so that the remaining text is the same for most packages. */
function splitLicense(content: string): Pick<Notice, "copyright" | "text"> {
  const lines = content.split(/\r?\n/);
  const isCopyright = (line: string) => COPYRIGHT_LINE_PATTERN.test(line);
  const text = lines
    .filter((line) => !isCopyright(line) && !TITLE_LINE_PATTERN.test(line))
    .join("\n")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");
  const copyrightLines = lines
    .filter(isCopyright)
    .map((line) => line.replace(/\s*<[^>]*>/g, "").trim());
  return { copyright: [...new Set(copyrightLines)].join("\n"), text };
}

function readNotice(directory: string): Notice {
  const { name, license = "", author } = readManifest(directory);
  const content = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), "utf8"))
    .join("\n\n");
  const { copyright, text } = splitLicense(content);
  const authorName = typeof author === "string" ? author : author?.name;
  return {
    name,
    license,
    copyright: copyright || (authorName ?? "").replace(/\s*[<(].*/, ""),
    text,
  };
}

function readFontNotices(): Notice[] {
  const licensePath = path.join(PROJECT_DIRECTORY, "assets/fonts/OFL.txt");
  return [
    {
      name: "Figtree",
      license: "OFL-1.1",
      ...splitLicense(readFileSync(licensePath, "utf8")),
    },
    {
      name: "Material Design Icons",
      license: "Apache-2.0",
      copyright: "Pictogrammers",
      text: "",
    },
  ];
}

function listNativeNotices(): Notice[] {
  return NATIVE_LIBRARIES.map(({ name, license, copyright, termsUrl }) => ({
    name,
    license,
    copyright,
    text: termsUrl ?? "",
  }));
}

/** A package without a licence file gets the text of another one under the same licence. */
function buildOutput(notices: Notice[]): object {
  const texts: string[] = [];
  const indexesByWording = new Map<string, number>();

  function getTextIndex({ name, license, text }: Notice): number {
    const [firstAlternative] = license.replace("(", "").split(" OR ");
    const fullText =
      text ||
      notices.find((other) => other.license === firstAlternative && other.text)
        ?.text;
    if (!fullText) {
      throw new Error(`No text for license=${license} of name=${name}`);
    }
    const wording = fullText.toLowerCase().replace(/[^a-z]/g, "");
    const index = indexesByWording.get(wording) ?? texts.push(fullText) - 1;
    indexesByWording.set(wording, index);
    return index;
  }

  const packages = notices.map((notice) => ({
    name: notice.name,
    license: notice.license,
    copyright: notice.copyright,
    textIndex: getTextIndex(notice),
  }));
  return { packages, texts };
}

const noticesByName = new Map(
  [
    ...readFontNotices(),
    ...listNativeNotices(),
    ...listPackageDirectories().map(readNotice),
  ].map((notice) => [notice.name, notice]),
);
const sortedNotices = [...noticesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, "en"),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildOutput(sortedNotices))}\n`);
