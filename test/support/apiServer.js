/** Runs the real API on a new database, for the integration tests, browser tests and benchmarks. */
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve('server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DROP_DATABASE_SCRIPT =
  'import os, dev.database as d; d.drop_database(os.environ["DATABASE_URL"])';

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function generateDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/pestmark_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

/**
 * With `isSeeded`, the database has the demo branch and the logins of dev/accounts.json.
 * With another server's `databaseUrl`, this one is a second process on that database.
 */
export async function startApiServer({
  isSeeded = false,
  databaseUrl = generateDatabaseUrl(),
} = {}) {
  const port = await findFreePort();
  const mediaDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'pestmark-media-'),
  );
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      API_HOST: '127.0.0.1',
      API_PORT: port,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
    },
  };

  const child = spawn(
    PYTHON,
    ['-m', 'dev', isSeeded ? '--seed' : '--no-seed'],
    { ...processOptions, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));

  /** Resolves with the first match of `pattern` in the server's output, and consumes that match. */
  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(
          `The API exited with code=${child.exitCode} before printing ${pattern}`,
        );
      }
      await Promise.race([once(child.stdout, 'data'), exit]);
    }
    const match = output.match(pattern);
    output = output.replace(pattern, '');
    return match;
  }

  function runPython(...args) {
    return promisify(execFile)(PYTHON, args, processOptions);
  }

  /** Runs create-branch and resolves with the coordinator's e-mail address. */
  async function createBranch() {
    const email = `coordinator-${randomUUID().slice(0, 8)}@example.com`;
    await runPython(
      '-m',
      'app.cli',
      'create-branch',
      '--name=Test branch',
      '--time-zone=Europe/London',
      `--coordinator-email=${email}`,
      '--coordinator-name=Test Coordinator',
    );
    return email;
  }

  async function waitForSignInCode(email) {
    const [, code] = await waitForOutput(
      new RegExp(`Mail to ${email}: Your sign-in code is (\\d{6})`),
    );
    return code;
  }

  async function stopServer() {
    child.kill('SIGKILL');
    await exit;
    await runPython('-c', DROP_DATABASE_SCRIPT);
    await fs.rm(mediaDirectory, { recursive: true });
  }

  await waitForOutput(/API: http/);
  return {
    port,
    baseUrl: `http://127.0.0.1:${port}`,
    databaseUrl,
    processId: child.pid,
    runPython,
    createBranch,
    waitForSignInCode,
    stopServer,
  };
}
