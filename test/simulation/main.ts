import { runSimulation } from "./runSimulation";

// Usage: npx tsx test/simulation/main.ts [morningCount] [firstSeed]

const [morningCount = 10_000, firstSeed = 1] = process.argv
  .slice(2)
  .map(Number);
if (!Number.isInteger(morningCount) || !Number.isInteger(firstSeed)) {
  throw new Error(
    `morningCount=${morningCount} and firstSeed=${firstSeed} must be integers`,
  );
}

runSimulation({ morningCount, firstSeed }).then(console.table, (error) => {
  console.error(error);
  process.exitCode = 1;
});
