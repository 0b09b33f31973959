import { counted } from '#rules/text';

const DROPPED = {
  orders: ['order'],
  users: ['buyer'],
  enquiries: ['enquiry', 'enquiries'],
  enquiryReplies: ['reply to an enquiry', 'replies to enquiries'],
  products: ['product'],
  staff: ['staff sign-in'],
};

const REVIVED = {
  removedStaff: 'Staff sign-ins that were removed, and are back (use "staff remove"):',
  staffPasswords: 'Staff whose earlier password works again (use "staff reset"):',
  staffRoles: 'Staff who have their earlier role again (use the Staff page):',
  buyerSignIns: 'Buyers whose earlier email or password works again:',
  verifications: 'Verifications that had ended, and are back:',
  blockedBuyers: 'Buyers who were blocked, and can order again:',
  deletedAccounts: 'Deleted accounts that are back:',
};

function* describeUndone({ dropped, revived, orderCount, ordersFile }) {
  const losses = Object.entries(DROPPED)
    .filter(([table]) => dropped[table] > 0)
    .map(([table, nouns]) => counted(dropped[table], ...nouns));
  yield losses.length > 0 ? `Dropped ${losses.join(', ')}.` : 'No orders or buyers were dropped.';
  if (orderCount > 0) yield `The orders placed or changed since the backup are listed in ${ordersFile}`;
  for (const [kind, heading] of Object.entries(REVIVED)) {
    if (revived[kind].length > 0) yield [heading, ...revived[kind]].join('\n  ');
  }
}

/** The lines that tell staff what a restore did beyond bringing the backup's contents back. */
export function* describeRestore({ nextNumber, keptAs, undone }) {
  yield `Everyone is signed out. The next order is ${nextNumber}.`;
  if (!keptAs) return;
  yield `The store it replaced is kept as ${keptAs}.`;
  if (undone) yield* describeUndone(undone);
  else yield 'That store cannot be read, so what changed after the backup is not known.';
}
