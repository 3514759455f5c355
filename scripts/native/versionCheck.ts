import { version } from "../../package.json";
import type { NativeCheck } from "./NativeCheck";
import { readText } from "./projectFiles";

const EXPECTED_LINES = {
  "android/build.gradle": `appVersionName = "${version}"`,
  "ios/Project.xcconfig": `MARKETING_VERSION = ${version}`,
};

export const versionCheck: NativeCheck = {
  name: "The stores' versions equal that of package.json, which the settings show",
  findProblems: () =>
    Object.entries(EXPECTED_LINES)
      .filter(([filePath, line]) => !readText(filePath).includes(`${line}\n`))
      .map(([filePath, line]) => `${filePath} lacks ${line}`),
};
