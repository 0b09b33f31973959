#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import * as backup from './commands/backup.js';
import * as customers from './commands/customers.js';
import * as demo from './commands/demo.js';
import * as files from './commands/files.js';
import * as orders from './commands/orders.js';
import * as serve from './commands/serve.js';
import * as staff from './commands/staff.js';

const { version, description } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);
const program = new Command('industrial-supplies').description(description).version(version);

// Each of these imports its heavy modules inside its actions, so that every command starts quickly.
for (const { addCommands } of [demo, serve, files, staff, customers, orders, backup]) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : `error: ${error.message}`);
  process.exitCode = 1;
}
