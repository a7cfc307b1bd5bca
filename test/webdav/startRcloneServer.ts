import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { NasLogin } from '@/infrastructure/services/syncServices';

const USER = 'tester';
const PASSWORD = 'grüße: пароль';
const SERVER_URL = /http:\/\/127\.0\.0\.1:\d+\//;

export interface RcloneServer {
  login: NasLogin;
  rootDirectory: string;
  stopServer(): Promise<void>;
}

/** Serves a new, empty directory on a free loopback port. */
export async function startRcloneServer(extraFlags: string[] = []): Promise<RcloneServer> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'bonfolio-webdav-'));
  const flags = ['--addr=127.0.0.1:0', '--config=', '--dir-cache-time=0s', ...extraFlags];
  const loginFlags = [`--user=${USER}`, `--pass=${PASSWORD}`];
  const rclone = spawn('rclone', ['serve', 'webdav', rootDirectory, ...flags, ...loginFlags]);

  const url = await new Promise<string>((resolve, reject) => {
    let log = '';
    rclone.stderr.on('data', (chunk) => {
      log += String(chunk);
      const match = SERVER_URL.exec(log);
      if (match) resolve(match[0]);
    });
    rclone.on('error', reject);
    rclone.on('exit', (exitCode) => reject(new Error(`rclone exited with ${exitCode}: ${log}`)));
  });

  return {
    login: { url, user: USER, password: PASSWORD },
    rootDirectory,

    async stopServer() {
      rclone.kill('SIGKILL');
      await once(rclone, 'exit');
      await rm(rootDirectory, { recursive: true });
    },
  };
}
