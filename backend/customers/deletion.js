import { confirmPassword } from '../accounts/credentials.js';
import { rememberDeletedSessions } from '../accounts/deletedSessions.js';
import { releaseOrdersOf } from '../orders/privacy.js';

export async function deleteAccount(store, userId, { password }) {
  const asOwner = await confirmPassword(store, userId, password, 'password');
  await asOwner(async (tx) => {
    await releaseOrdersOf(tx, userId);
    await rememberDeletedSessions(tx, userId);
    // Sessions, addresses, the cart, enquiries, profile changes and any reset code go with the row.
    await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  });
}
