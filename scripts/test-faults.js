/** Runs the fault model in parallel processes. Each has its own API, database and seed. */
const { spawn } = require('node:child_process');
const { randomInt } = require('node:crypto');

// Fewer runs than this are not worth the start of another API.
const MIN_RUNS_PER_PROCESS = 50;
const MAX_PROCESS_COUNT = 4;
const MAX_RANDOM_SEED = 2 ** 30;

function startModel(runCount, seed) {
  const child = spawn(
    'npm',
    ['run', '--silent', 'test:integration', '--', 'faultModel'],
    {
      env: { ...process.env, FAULT_RUN_COUNT: runCount, FAULT_SEED: seed },
      stdio: 'inherit',
    },
  );
  child.on('exit', exitCode => {
    if (exitCode !== 0) {
      process.exitCode = 1;
    }
  });
}

const [runCount, seed = randomInt(MAX_RANDOM_SEED)] = process.argv
  .slice(2)
  .map(Number);
if (!Number.isInteger(runCount) || runCount < 1 || !Number.isInteger(seed)) {
  console.error('Usage: npm run test:faults -- <run count> [seed]');
  process.exit(1);
}

// Independent of the machine, so that a run count and a seed give the same scenarios everywhere.
const processCount = Math.min(
  Math.ceil(runCount / MIN_RUNS_PER_PROCESS),
  MAX_PROCESS_COUNT,
);
console.log(`To repeat these runs: npm run test:faults -- ${runCount} ${seed}`);
for (let index = 0; index < processCount; index++) {
  startModel(Math.floor((runCount + index) / processCount), seed + index);
}
