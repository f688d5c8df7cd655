#!/usr/bin/env node
import {createRequire} from 'node:module';
import {Command} from 'commander';
import {Refusal} from '../platform/errors.js';
import {importCommand} from './import.js';
import {backupCommand, checkCommand, restoreCommand} from './maintenance.js';
import {makerCommand} from './maker.js';
import {moderatorCommand} from './moderator.js';
import {serveCommand} from './serve.js';

const {description, version} = createRequire(import.meta.url)(
  '../../package.json',
);

const SETTINGS_HELP = `
Settings come from the environment. The main ones:
  DATA_DIR       the embedded database's folder (default: sunup-data)
  DATABASE_URL   a postgres:// address, to use PostgreSQL instead
  HOST, PORT     where the server listens (default: 127.0.0.1, 4000)
  PUBLIC_URL     the https:// address that visitors use`;

const program = new Command('sunup')
  .description(description)
  .version(version)
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .addCommand(makerCommand)
  .addCommand(moderatorCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(checkCommand)
  .addHelpText('afterAll', SETTINGS_HELP);

try {
  await program.parseAsync();
} catch (error) {
  console.error(
    error instanceof Refusal || error.syscall ? error.message : error,
  );
  process.exitCode = 1;
}
