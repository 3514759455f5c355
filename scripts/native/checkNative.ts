/** Checks what can be checked of the native code without an SDK. An argument filters the checks by name. */
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { androidChecks } from "./android/androidChecks";
import { dependencyCheck } from "./dependencyCheck";
import { iosChecks } from "./ios/iosChecks";
import type { CheckContext, NativeCheck } from "./NativeCheck";
import { soundCheck } from "./soundCheck";
import { versionCheck } from "./versionCheck";

const CHECKS: NativeCheck[] = [
  dependencyCheck,
  soundCheck,
  versionCheck,
  ...androidChecks,
  ...iosChecks,
];

async function runCheck(
  check: NativeCheck,
  context: CheckContext,
): Promise<boolean> {
  let problems: string[];
  try {
    problems = await check.findProblems(context);
  } catch (error) {
    problems = [String(error)];
  }
  console.log(`${problems.length === 0 ? "ok  " : "FAIL"} ${check.name}`);
  problems.forEach((problem) => console.log(`     ${problem}`));
  return problems.length === 0;
}

async function runChecks(nameFilter: string): Promise<void> {
  const checks = CHECKS.filter(({ name }) => name.includes(nameFilter));
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "startklar-"));
  let passedCount = 0;
  for (const check of checks) {
    passedCount += Number(await runCheck(check, { temporaryDirectory }));
  }
  rmSync(temporaryDirectory, { recursive: true });

  const failedCount = checks.length - passedCount;
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 && passedCount > 0 ? 0 : 1;
}

void runChecks(process.argv[2] ?? "");
