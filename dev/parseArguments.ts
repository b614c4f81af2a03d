import { parseArgs, type ParseArgsConfig } from 'node:util';
import { UsageError } from './runScript';

/** Parses the command line. An unknown option fails with `usage` instead of a stack trace. */
export function parseArguments<const Options extends ParseArgsConfig['options']>(
  usage: string,
  options: Options,
) {
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw error instanceof TypeError ? new UsageError(`${error.message}\n\n${usage}`) : error;
  }
}
