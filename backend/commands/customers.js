import { COMMAND_LINE, recordChange } from '../core/changeLog.js';
import { withStore } from './withStore.js';

const record = (store, user, summary) => recordChange(store, COMMAND_LINE, `user:${user.id}`, summary);

export function addCommands(program) {
  const customer = program.command('customer').description("look after a buyer's account");

  customer
    .command('verify <email> <number>')
    .description('verify a buyer for the trading account number that they entered')
    .action((email, number) =>
      withStore(async (store) => {
        const { requireUserByEmail } = await import('../accounts/users.js');
        const { verifyTradingAccount } = await import('../accounts/trading.js');
        const user = await requireUserByEmail(store, email);
        await verifyTradingAccount(store, user.id, number);
        await record(store, user, `Verified for trading account ${user.tradingAccountNo}`);
        console.log(`Verified ${user.email} for trading account ${user.tradingAccountNo}.`);
      }),
    );

  customer
    .command('reset-code <email>')
    .description('print a one-use password code, valid for an hour')
    .action((email) =>
      withStore(async (store) => {
        const { requireUserByEmail } = await import('../accounts/users.js');
        const { issueResetCode } = await import('../accounts/resetCodes.js');
        const user = await requireUserByEmail(store, email);
        const code = await issueResetCode(store, user.id);
        await record(store, user, 'Issued a password code');
        console.log(code);
      }),
    );
}
