import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve as resolvePath } from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_ENTRY_PATH = resolvePath(import.meta.dirname, '../../dist/main.js');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the built server, and resolves when it listens. */
export async function startServerProcess(environment: Record<string, string>) {
  const metricsPort = await findFreePort();
  const child = spawn(process.execPath, ['--no-warnings', SERVER_ENTRY_PATH], {
    env: { ...environment, PORT: '0', METRICS_PORT: String(metricsPort) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    exitCode.then(code => reject(new Error(`Server exited with code ${code}: ${logLines.join('\n')}`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const [, address] = /Server listening at (http:[^"]+)/.exec(line) ?? [];
      if (address) {
        resolve(address);
      }
    });
  });

  return {
    url,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
    logLines,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Resolves with the exit code. */
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}
