import type { Command } from 'commander';
import type { SettingOptions } from '../../platform/settings';
import { storedDataCommand } from './storedData';

const listening = (command: Command) =>
  command
    .option('--port <number>', 'the port; 0 picks a free one (default: PORT, or 3000)')
    .option('--host <address>', 'the address to listen on (default: HOST, or 127.0.0.1)');

export function addServeCommands(program: Command): void {
  listening(storedDataCommand(program, 'serve'))
    .description('run the API, its jobs and the web app')
    .option('--demo', 'seed two demo malls, and print one-time codes here instead of sending them')
    .action(async (options: SettingOptions & { demo?: true }) =>
      (await import('../serving/serve')).serve(options.demo ? 'demo' : 'real', options)
    );

  listening(program.command('stand-in'))
    .description('run the demo in memory, accepting the code 000000')
    .action(async (options: SettingOptions) => (await import('../serving/serve')).serve('stand-in', options));

  storedDataCommand(program, 'worker')
    .description('run the jobs alone, beside API nodes on PostgreSQL')
    .action(async (options: SettingOptions) => (await import('../serving/serve')).work(options));
}
