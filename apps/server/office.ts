import { Command } from 'commander';
import { addApiKeyCommand } from './commands/api-key.ts';
import { CommandError, exitCodes } from './commands/command-error.ts';
import { addExportCommand } from './commands/export.ts';
import { addImportCommand } from './commands/import.ts';
import { addKakaoTemplatesCommand } from './commands/kakao-templates.ts';
import { addRotateKeyCommand } from './commands/rotate-key.ts';
import { addStaffCommand } from './commands/staff.ts';
import { RequestError } from './src/http/request-error.ts';

/** Prints `error` and returns the exit code. */
function reportError(error: unknown): number {
  if (error instanceof CommandError) {
    console.error(error.message);
    return error.exitCode;
  }
  if (error instanceof RequestError) {
    console.error(error.problem.detail ?? error.message);
    return exitCodes.refused;
  }
  // Errors from PostgreSQL and the operating system have a code. Any other is a defect.
  console.error(error instanceof Error && 'code' in error && error.code ? error.message : error);
  return exitCodes.failure;
}

const program = new Command('npm run office --')
  .description('Back-office commands. They connect to DATABASE_URL and apply pending migrations.')
  .addHelpText(
    'after',
    '\nExit codes: 1 refused, 2 wrong arguments or settings, 3 database or file failure',
  )
  .showHelpAfterError()
  .exitOverride((error) => process.exit(error.exitCode === 0 ? 0 : exitCodes.usage));

addImportCommand(program);
addExportCommand(program);
addStaffCommand(program);
addApiKeyCommand(program);
addRotateKeyCommand(program);
addKakaoTemplatesCommand(program);

// `npm run` starts in the project's root. A relative path is relative to where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = reportError(error);
}
