/** Starts the dev API and, once it answers, Expo. Stops both when either exits. */
import { lanNetwork } from 'lan-network';
import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import qrcode from 'qrcode-terminal';

import { spawnServerPython } from './serverPython';

const POLL_INTERVAL_MS = 300;

const apiPort = process.env.API_PORT ?? '8000';
const { values: options } = parseArgs({
  options: { port: { type: 'string', default: '8081' } },
  strict: false,
});
const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill();
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => {
    stopChildren();
    process.exit(exitCode ?? 0);
  });
}

async function waitForApi(): Promise<void> {
  const healthUrl = `http://127.0.0.1:${apiPort}/health`;
  while (!(await fetch(healthUrl).catch(() => null))?.ok) await setTimeout(POLL_INTERVAL_MS);
}

async function printAddresses(): Promise<void> {
  const phoneUrl = `exp://${(await lanNetwork({ noDhcp: true })).address}:${options.port}`;
  qrcode.generate(phoneUrl, { small: true });
  console.log(`Phone: scan the code with Expo Go, or open ${phoneUrl}`);
  console.log(`Browser: http://localhost:${options.port}`);
}

async function startDevelopment(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, stopChildren);
  superviseChild(spawnServerPython(['-m', 'dev']));
  await waitForApi();
  await printAddresses();
  const expoArguments = ['start', 'dev', '--go', ...process.argv.slice(2)];
  superviseChild(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Stops Expo from downloading its standalone debugger, and also from printing a QR code.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_PORT: apiPort,
      },
    }),
  );
}

void startDevelopment();
