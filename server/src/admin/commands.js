import { PLAN_IDS, userEmailSchema } from '@postlark/contract';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { newPasswordSchema } from '../accounts/passwords.js';
import { readPassword } from './read-password.js';

const checkedBy = (schema) => (text) => {
  const { data, error } = schema.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
};

const word = z.string().trim().toLowerCase();
const asEmail = checkedBy(userEmailSchema);
const asPlan = checkedBy(word.pipe(z.enum(PLAN_IDS)));
const asQuota = checkedBy(word.regex(/^(none|\d{1,9})$/, 'Give a whole number, or "none" for unlimited.'));
const newPassword = async () => checkedBy(newPasswordSchema)(await readPassword());

/**
 * The operator's command line.
 * @param {(use: (operator: import('./operator.service.js').OperatorService) => Promise<string>) => Promise<void>} run
 */
export function operatorCommands(run) {
  const program = new Command('npm run admin --');

  program
    .command('create-account')
    .description('make a free account; the owner’s password is read from standard input')
    .argument('<email>', 'the owner’s address, taken as verified', asEmail)
    .action((email) => run(async (operator) => operator.createAccount(email, await newPassword())));

  program
    .command('add-member')
    .description('add a member to an account; their password is read from standard input')
    .argument('<owner-email>', 'the account’s owner', asEmail)
    .argument('<email>', 'the new member', asEmail)
    .action((owner, email) => run(async (operator) => operator.addMember(owner, email, await newPassword())));

  program
    .command('remove-member')
    .description('remove a member and sign them out')
    .argument('<email>', 'the member', asEmail)
    .action((email) => run((operator) => operator.removeMember(email)));

  program
    .command('set-plan')
    .description('set an account’s plan, with no end date')
    .argument('<email>', 'any of the account’s users', asEmail)
    .argument('<plan>', PLAN_IDS.join(', '), asPlan)
    .option('--quota <N|none>', 'sends a month, in place of the plan’s own', asQuota)
    .action((email, plan, { quota }) =>
      run((operator) => operator.setPlan(email, plan, quota === 'none' ? null : quota && Number(quota))),
    );

  return program;
}
