import { buildReleaseBundle } from "./buildReleaseBundle";

const FORBIDDEN_SOURCE_PATTERN =
  /^(bench|dev|scripts|server|test|node_modules\/(react-dom|react-native-web))\//;

for (const platform of ["android", "ios"] as const) {
  const { sourcePaths } = buildReleaseBundle(platform);
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (!sourcePaths.includes("index.js")) {
    throw new Error(
      `The source map of platform=${platform} does not list index.js`,
    );
  }
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The bundle of platform=${platform} contains ${forbiddenPaths.join(", ")}`,
    );
  }
  console.log(
    `${platform}: ${sourcePaths.length} modules, none from dev/, test/ or server/`,
  );
}
