// Changes to the account. Each one updates the cached profile, so every screen shows it at once.
import { sameData } from '../utils/objects';
import { forgetAttempt, sendOnce, unansweredAttempt } from './attempts';
import { queryClient } from './queryClient';
import { server } from './server';
import { clearPhone } from './session';

const ME = ['me'];

function showMe(update) {
  // A read that began before the change would put the old details back.
  queryClient.cancelQueries({ queryKey: ME }, { revert: false });
  queryClient.setQueryData(ME, update);
}

const rereadMe = () => queryClient.invalidateQueries({ queryKey: ME });

/** A refusal may mean that another phone got there first, so the profile is read again. */
async function change(request, show) {
  try {
    const reply = await request;
    show(reply);
    return reply;
  } catch (error) {
    if (error.status === 404 || error.status === 409) rereadMe();
    throw error;
  }
}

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

export const updateProfile = (changes) => change(server.updateMe(changes), showMe);
export const changeEmail = (details) => change(server.changeEmail(details), showMe);
export const updateAddress = (id, changes) => change(server.updateAddress(id, changes), showAddress);

export const deleteAddress = (id) =>
  change(server.deleteAddress(id), () => showAddresses((all) => all.filter((address) => address.id !== id)));

const isSamePlace = (a, b) => ['label', 'line1', 'city'].every((field) => a[field] === b[field]);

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
  return change(sendOnce(formName, fields, server.addAddress, correct), showAddress);
}

export function sendEnquiry(formName, enquiry) {
  if (!sameData(unansweredAttempt(formName)?.body, enquiry)) forgetAttempt(formName);
  return sendOnce(formName, enquiry, server.sendEnquiry);
}

export async function deleteAccount(details) {
  await server.deleteMe(details);
  clearPhone();
}
