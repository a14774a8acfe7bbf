import type { StaffInvitation } from '@city-gas/contract/features/staff';
import { normalizeLoginId, parseNewLoginId } from '@city-gas/rules/accounts';
import { buildSetupUrl, SETUP_LINK_HOURS } from '@city-gas/rules/staff';
import type { Command } from 'commander';
import { addMember, listMembers, resetCredentials } from '../src/features/staff/members.ts';
import { type ActorOptions, addActorOptions, getArgumentValue } from './actor-options.ts';
import { runAuditedChange } from './audited-change.ts';
import { CommandError } from './command-error.ts';
import { runWithDatabase } from './database.ts';

function printInvitation({ name, setupToken }: StaffInvitation): void {
  console.log(`${name} can use this setup link once, within ${SETUP_LINK_HOURS} hours:`);
  console.log(
    buildSetupUrl(
      URL.parse(process.env.PUBLIC_URL ?? '')?.origin ?? '<console origin>',
      setupToken,
    ),
  );
}

async function runAdd(loginId: string, { name, role }: ActorOptions): Promise<void> {
  const invitation = await runAuditedChange('POST /office/staff', (db, now) =>
    addMember(db, { loginId, name, role }, now),
  );
  printInvitation(invitation);
}

async function runReset(loginId: string): Promise<void> {
  const invitation = await runAuditedChange('POST /office/staff/:id/reset', async (db, now) => {
    const member = await db
      .selectFrom('staff')
      .select('id')
      .where('loginId', '=', loginId)
      .where('disabledAt', 'is', null)
      .executeTakeFirst();
    if (!member)
      throw new CommandError('refused', `No enabled staff member has the ID ${loginId}.`);
    return resetCredentials(db, member.id, now);
  });
  printInvitation(invitation);
}

async function runList(): Promise<void> {
  const members = await runWithDatabase(listMembers);
  console.table(members, ['loginId', 'name', 'role', 'isSetUp', 'isDisabled']);
}

export function addStaffCommand(program: Command): void {
  const staff = program.command('staff').description('manage console accounts');
  addActorOptions(staff.command('add'))
    .description('add a staff member and print their setup link')
    .argument('<loginId>', 'the sign-in ID', (id) => getArgumentValue(parseNewLoginId(id)))
    .action(runAdd);
  staff
    .command('reset')
    .description("revoke a member's password, TOTP key and sessions, and print a new setup link")
    .argument('<loginId>', 'the sign-in ID', normalizeLoginId)
    .action(runReset);
  staff.command('list').description('list staff members').action(runList);
}
