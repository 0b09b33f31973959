#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import * as accounts from './accounts/commands.js';
import * as backup from './backup/commands.js';
import * as core from './core/commands.js';
import * as demo from './demo/commands.js';
import * as office from './office/commands.js';

const { version, description } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);
const program = new Command('industrial-supplies').description(description).version(version);

// Each of these imports its heavy modules inside its actions, so that every command starts quickly.
for (const { addCommands } of [demo, core, office, accounts, backup]) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : `error: ${error.message}`);
  process.exitCode = 1;
}
