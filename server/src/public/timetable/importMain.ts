import { runImportCommand } from "./runImportCommand";

void runImportCommand(process.argv.slice(2), console).then((exitCode) => {
  process.exitCode = exitCode;
});
