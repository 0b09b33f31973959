// What a buyer is told before deleting their account, in the app and on the web page.
export const GOES = [
  'Your profile, saved addresses, cart and messages to us.',
  'Your sign-in and saved details on each of your phones.',
  'A card order that is awaiting payment is cancelled.',
];

export const STAYS = [
  'Your orders and their totals, for our records, without your name, contact, address, reference or instructions.',
  'An order that is still on its way, or still owed for, keeps those details until it is finished and paid.',
  'Orders on account keep the account number. Anything owing is still owed.',
];
