import { accountKey, availableCredit, tradingStatusAfter } from '#rules/credit';
import { LIMITS } from '#rules/limits';
import { isOpen } from '#rules/orderNews';
import {
  addressSchema,
  changeEmailSchema,
  changePasswordSchema,
  deleteAccountSchema,
  loginSchema,
  registerSchema,
  resetSchema,
  updateAddressSchema,
  updateMeSchema,
} from '#rules/schemas/account';
import { ordersOf } from './orderLists';
import { cancelUnpaidOrder, creditOf } from './orders';
import { byId, found, invalid, nextId, parsed, refusal, stale, state, timestamp } from './state';

export const userByEmail = (email) =>
  state.users.find((user) => user.email.toLowerCase() === email.toLowerCase());

const showAddress = ({ key, request, ...address }) => address;

export function getMe({ user }) {
  const { password, resetCode, cart, addresses, ...profile } = user;
  const { limit, owing } = creditOf(user);
  const ifVerified = (cents) => (user.tradingStatus === 'verified' ? cents : null);
  return {
    ...profile,
    creditLimit: ifVerified(limit),
    owingCents: ifVerified(owing),
    availableCreditCents: ifVerified(availableCredit(limit, owing)),
    hasOpenOrders: ordersOf(user).some(isOpen),
    addresses: [...addresses].sort((a, b) => b.isDefault - a.isDefault).map(showAddress),
  };
}

export function startSession(user) {
  const token = `token-${nextId('sessions')}`;
  state.sessions.set(token, user);
  return { token, user: getMe({ user }) };
}

function endSessions(user, keptToken) {
  for (const [token, owner] of state.sessions)
    if (owner === user && token !== keptToken) state.sessions.delete(token);
}

function checkEmailFree(email, user) {
  if ((userByEmail(email) ?? user) !== user)
    throw invalid({ email: 'An account already uses this email. Sign in with it, or use another' });
}

function checkPassword(user, field, body) {
  if (body[field] !== user.password) throw invalid({ [field]: 'That is not your current password' });
}

export function register(_, body) {
  const details = parsed(registerSchema, body);
  checkEmailFree(details.email);
  const user = {
    id: nextId('users'),
    company: null,
    tradingAccountNo: null,
    ...details,
    tradingStatus: tradingStatusAfter({}, details.tradingAccountNo),
    createdAt: timestamp(),
    revision: 1,
    addresses: [],
  };
  state.users.push(user);
  return startSession(user);
}

export function login(_, body) {
  const { email, password } = parsed(loginSchema, body);
  const user = userByEmail(email);
  if (user?.password !== password)
    throw refusal(422, 'bad_credentials', 'That email and password do not match. Check them and try again.');
  return startSession(user);
}

export function logout({ token }) {
  state.sessions.delete(token);
}

export function resetPassword(_, body) {
  const { email, code, newPassword } = parsed(resetSchema, body);
  const user = userByEmail(email);
  if (user?.resetCode !== code)
    throw invalid({ code: 'That code did not work. Check it, or phone us for a new one' });
  Object.assign(user, { password: newPassword, resetCode: null });
  endSessions(user);
  return startSession(user);
}

export function updateMe({ user }, body) {
  const { revision, ...changes } = parsed(updateMeSchema, body);
  if (changes.tradingAccountNo !== undefined) {
    changes.tradingStatus = tradingStatusAfter(user, changes.tradingAccountNo);
    if (accountKey(changes.tradingAccountNo) === accountKey(user.tradingAccountNo))
      delete changes.tradingAccountNo;
  }
  revise(user, changes, revision, () => stale('profile', getMe({ user })));
  return getMe({ user });
}

/** Saving what is already there is never stale, and does not move the revision. */
function revise(record, changes, revision, staleError) {
  if (Object.entries(changes).every(([field, value]) => record[field] === value)) return;
  if (revision !== undefined && revision !== record.revision) throw staleError();
  Object.assign(record, changes, { revision: record.revision + 1 });
}

export function changePassword({ user, token }, body) {
  const passwords = parsed(changePasswordSchema, body);
  checkPassword(user, 'currentPassword', passwords);
  user.password = passwords.newPassword;
  endSessions(user, token);
}

export function changeEmail({ user }, body) {
  const details = parsed(changeEmailSchema, body);
  checkPassword(user, 'password', details);
  checkEmailFree(details.email, user);
  user.email = details.email;
  return getMe({ user });
}

export function deleteMe({ user }, body) {
  checkPassword(user, 'password', parsed(deleteAccountSchema, body));
  cancelUnpaidOrder(user);
  for (const [token, owner] of state.sessions) if (owner === user) state.sessions.set(token, null);
  state.users = state.users.filter((other) => other !== user);
}

/** A deleted account's tokens stay in `sessions`, with no owner. */
export const refusalOfToken = (token) =>
  state.sessions.has(token)
    ? refusal(401, 'unauthorized', 'This account has been deleted.', { accountDeleted: true })
    : refusal(401, 'unauthorized', 'Sign in to continue.');

function makeDefault(user, chosen) {
  for (const address of user.addresses) address.isDefault = address === chosen;
}

export function addAddress({ user }, body, key) {
  const { isDefault, ...fields } = parsed(addressSchema, body);
  const earlier = key && user.addresses.find((address) => address.key === key);
  const request = JSON.stringify({ line2: null, ...fields, isDefault });
  if (earlier) {
    if (earlier.request === request) return showAddress(earlier);
    throw refusal(422, 'key_reused', `That key already saved the address “${earlier.label}”. Use a new one.`);
  }
  if (user.addresses.length >= LIMITS.addresses) {
    throw refusal(
      422,
      'too_many_addresses',
      `You can save ${LIMITS.addresses} addresses. Delete one to add another.`,
    );
  }
  const address = {
    id: nextId('addresses'),
    userId: user.id,
    line2: null,
    ...fields,
    isDefault: false,
    revision: 1,
    key,
    request,
  };
  user.addresses.push(address);
  if (isDefault || user.addresses.length === 1) makeDefault(user, address);
  return showAddress(address);
}

export function updateAddress({ user }, id, body) {
  const { revision, isDefault, ...changes } = parsed(updateAddressSchema, body);
  const address = found(byId(user.addresses, id), 'address');
  // A lone address stays the default whatever is asked.
  const moves = isDefault !== undefined && isDefault !== address.isDefault && user.addresses.length > 1;
  revise(address, moves ? { ...changes, isDefault } : changes, revision, () =>
    stale('address', showAddress(address)),
  );
  if (moves) makeDefault(user, isDefault ? address : user.addresses.find((other) => other !== address));
  return showAddress(address);
}

export function deleteAddress({ user }, id) {
  const address = found(byId(user.addresses, id), 'address');
  user.addresses = user.addresses.filter((other) => other !== address);
  if (address.isDefault) makeDefault(user, user.addresses[0]);
}
