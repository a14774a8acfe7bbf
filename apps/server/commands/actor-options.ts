import { errors } from '@city-gas/contract/catalog';
import type { ErrorCode } from '@city-gas/contract/types';
import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { type StaffRole, staffRoles } from '@city-gas/rules/staff';
import { parseRequiredText } from '@city-gas/rules/text';
import type { Verdict } from '@city-gas/rules/verdict';
import { type Command, InvalidArgumentError, Option } from 'commander';

export interface ActorOptions {
  name: string;
  role: StaffRole;
}

/** Returns the value of a rule's verdict, or throws its refusal as a usage error. */
export function getArgumentValue(verdict: Verdict<ErrorCode, string>): string {
  if (!verdict.ok) throw new InvalidArgumentError(errors[verdict.reason].title);
  return verdict.value;
}

/** Adds the options that a new staff member and a new API key both need. */
export function addActorOptions(command: Command): Command {
  return command
    .requiredOption('--name <name>', 'the name that the audit log shows', (name) =>
      getArgumentValue(parseRequiredText(name, MAX_NAME_LENGTH)),
    )
    .addOption(new Option('--role <role>').choices(staffRoles).makeOptionMandatory());
}
