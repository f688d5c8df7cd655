#!/usr/bin/env node
import {createRequire} from 'node:module';
import {Command} from 'commander';
import {Refusal} from '../platform/errors.js';
import {importCommand} from './import.js';
import {makerCommand} from './maker.js';
import {moderatorCommand} from './moderator.js';
import {serveCommand} from './serve.js';

const {description, version} = createRequire(import.meta.url)(
  '../../package.json',
);

const program = new Command('sunup')
  .description(description)
  .version(version)
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .addCommand(makerCommand)
  .addCommand(moderatorCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(
    error instanceof Refusal || error.syscall ? error.message : error,
  );
  process.exitCode = 1;
}
