import {Command} from 'commander';

export const makerCommand = new Command('maker');
