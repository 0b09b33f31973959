// Changes to the account. Each one says how to find out whether it happened, should its reply be lost,
// and updates the cached profile, so every screen shows it at once.
import { accountKey } from '#rules/credit';
import { isSamePlace } from '../../utils/address';
import { changedKeys, sameData } from '../../utils/changes';
import { rereadMe, showMe } from '../cache/queries';
import { forgetAttempt, sendOnce, unansweredAttempt } from '../device/attempts';
import { server } from '../network/server';
import { isInDoubt, onceSaved, sendAndConfirm } from './outcomes';
import { forgetDeletedAccount } from './session';

/** The profile as the server has it now, for a decision that a saved copy must not make. */
export const readFreshMe = () => onceSaved(server.getMe(), showMe);

/** A refusal may mean that another phone got there first, so the profile is read again. */
async function change(formName, { show, ...write }) {
  try {
    return await onceSaved(sendAndConfirm(formName, write), show);
  } catch (error) {
    if (error.status === 404 || error.status === 409) rereadMe();
    throw error;
  }
}

const inProfile = (find) => async () => find(await server.getMe());
const holds = (record, changes) => changedKeys(record, changes).length === 0;

function profileHolds(me, { tradingAccountNo: number, ...details }) {
  const hasNumber = accountKey(me.tradingAccountNo) === accountKey(number) && me.tradingStatus !== 'rejected';
  return holds(me, details) && (number === undefined || hasNumber);
}

export const updateProfile = (formName, { revision, ...changes }) =>
  change(formName, {
    changes,
    send: () => server.updateMe({ ...changes, revision }),
    learn: inProfile((me) => profileHolds(me, changes) && me),
    show: showMe,
  });

export const changeEmail = (formName, details) =>
  change(formName, {
    send: () => server.changeEmail(details),
    learn: inProfile((me) => me.email === details.email && me),
    show: showMe,
  });

export async function changePassword(formName, { currentPassword, newPassword }) {
  const triedBefore = isInDoubt(formName);
  try {
    await sendAndConfirm(formName, {
      send: () => server.changePassword({ currentPassword, newPassword }),
      // Changing the new password to itself works only if it is already in force.
      learn: () => server.changePassword({ currentPassword: newPassword, newPassword }).then(() => true),
    });
  } catch (error) {
    // Passwords are never stored, so an earlier try with a different one cannot be asked about.
    if (triedBefore && error.fields?.currentPassword)
      error.fields.currentPassword += '. If you sent a different new one earlier, enter that here';
    throw error;
  }
}

export const register = (formName, details) =>
  sendAndConfirm(formName, {
    send: () => server.register(details),
    learn: () => server.login({ email: details.email, password: details.password }),
  });

export const resetPassword = (details) =>
  sendAndConfirm('reset', {
    send: () => server.resetPassword(details),
    learn: () => server.login({ email: details.email, password: details.newPassword }),
  });

function alreadyDeleted(error) {
  if (!error.body?.accountDeleted) throw error;
  return true;
}

/** A call that is told the account has gone clears the phone by itself. */
export const deleteAccount = (details) =>
  sendAndConfirm('deletion', {
    send: () => server.deleteMe(details).then(forgetDeletedAccount, alreadyDeleted),
    learn: () => server.getMe().then(() => false, alreadyDeleted),
  });

function showAddresses(update) {
  showMe((me) => me && { ...me, addresses: update(me.addresses) });
  // Which address inherits the default is the server's decision.
  rereadMe();
}

const showAddress = (address) =>
  showAddresses((addresses) => {
    const others = addresses.map((other) => (address.isDefault ? { ...other, isDefault: false } : other));
    const isNew = !others.some(({ id }) => id === address.id);
    const all = isNew
      ? [...others, address]
      : others.map((other) => (other.id === address.id ? address : other));
    return all.sort((a, b) => b.isDefault - a.isDefault);
  });

/**
 * After an unanswered try from this form, the same place is that address again, with any corrections.
 * Another place gets a key of its own, so it never replaces the first.
 */
export function addAddress(formName, fields) {
  const earlier = unansweredAttempt(formName)?.body;
  const isRetry = earlier && isSamePlace(earlier, fields);
  if (!isRetry) forgetAttempt(formName);
  const correct = (saved) =>
    isRetry && !sameData(earlier, fields) ? server.updateAddress(saved.id, fields) : saved;
  // A first address is the default without being asked.
  const isIt = (address) => holds(address, { ...fields, isDefault: fields.isDefault || address.isDefault });
  return change(formName, {
    send: () => sendOnce(formName, fields, server.addAddress, correct),
    learn: inProfile((me) => me.addresses.find(isIt)),
    show: showAddress,
  });
}

export const updateAddress = (formName, id, { revision, ...changes }) =>
  change(formName, {
    changes,
    send: () => server.updateAddress(id, { ...changes, revision }),
    learn: inProfile((me) => me.addresses.find((address) => address.id === id && holds(address, changes))),
    show: showAddress,
  });

export const deleteAddress = (id) =>
  change(`address/${id}/removal`, {
    send: () => server.deleteAddress(id),
    learn: inProfile((me) => me.addresses.every((address) => address.id !== id)),
    show: () => showAddresses((all) => all.filter((address) => address.id !== id)),
  });

export function sendEnquiry(formName, enquiry) {
  if (!sameData(unansweredAttempt(formName)?.body, enquiry)) forgetAttempt(formName);
  // Its key makes sending it again the way to ask.
  const send = () => sendOnce(formName, enquiry, server.sendEnquiry);
  return sendAndConfirm(formName, { send, learn: send });
}
