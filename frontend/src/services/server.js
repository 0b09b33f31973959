// The API client as the rest of the app calls it: each call also tells the connection and the session how it went.
import * as api from './api';
import { ApiError } from './ApiError';
import { watchRequest } from './connection';

let token = null;
let onUnauthorised = () => {};

export function authorise(newToken, whenRejected) {
  token = newToken;
  onUnauthorised = whenRejected;
  api.setToken(newToken);
}

const PUBLIC_READS = [
  'getHealth',
  'getStore',
  'getCategories',
  'getProducts',
  'getProduct',
  'getVariants',
  'getCentres',
];

async function call(name, send) {
  // A read starts once the screen that wants it has been drawn from the cache.
  if (name.startsWith('get')) await new Promise((resolve) => setTimeout(resolve));
  const sentWith = token;
  // A slow reply to someone who has since signed out must not reach whoever holds the phone now.
  const isForSomeoneElse = () => sentWith && sentWith !== token && !PUBLIC_READS.includes(name);
  try {
    const reply = await watchRequest(send);
    if (isForSomeoneElse()) throw new ApiError(0);
    return reply;
  } catch (error) {
    if (error.status === 401 && sentWith && sentWith === token) onUnauthorised(error);
    throw error.body?.current && isForSomeoneElse() ? new ApiError(0) : error;
  }
}

export const server = Object.fromEntries(
  Object.entries(api)
    .filter(([name]) => name !== 'setToken')
    .map(([name, request]) => [name, (...args) => call(name, () => request(...args))]),
);
