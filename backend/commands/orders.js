import { COMMAND_LINE } from '../core/changeLog.js';
import { withCardStore } from './withStore.js';

const loadActions = () => import('../orders/staffActions.js');

/** Runs `action(tx, order)` on the order with this number, and prints what it did. */
const act = (number, action) =>
  withCardStore(async (store) => {
    const { actOnOrder } = await loadActions();
    const { id } = await store.db
      .selectFrom('orders')
      .select('id')
      .where('number', '=', number.trim().toUpperCase())
      .executeTakeFirstOrThrow(() => new Error(`There is no order ${number}.`));
    const { order, summary } = await actOnOrder(store, id, COMMAND_LINE, action);
    console.log(`${summary}.`);
    if (order.unresolved === 'refund') {
      console.log(
        'Its refund has not gone back yet. The server will send it, or list it under Card refunds.',
      );
    }
  });

export function addCommands(program) {
  const command = program.command('order').description("change an order, by the back office's rules");

  command
    .command('move <number> <status>')
    .description('take one step: processing, ready_for_pickup, collected, dispatched, delivered or cancelled')
    .option('--note <text>', 'a note for the buyer, such as why it is cancelled; unpacking needs one')
    .option('--carrier <name>', 'the courier, on dispatch')
    .option('--tracking <number>', 'its tracking number')
    .action(async (number, status, options) => {
      const { takeStep } = await loadActions();
      await act(number, (tx, order) =>
        takeStep(tx, order, { ...options, status }, COMMAND_LINE, { asksWhy: false }),
      );
    });

  command
    .command('supply <number> <sku> <qty>')
    .description('supply fewer of a line than were ordered, and count its shelf as empty')
    .option('--note <text>', 'a note for the buyer')
    .option('--restock', 'the buyer asked for fewer, so put the rest back on sale')
    .action(async (number, sku, qty, options) => {
      const { supplyShort } = await loadActions();
      await act(number, (tx, order) => supplyShort(tx, order, { ...options, sku, qty }, COMMAND_LINE));
    });
}
