// The API client as the rest of the app calls it: each call also tells the connection and the session how it went.
import { mapValues } from 'es-toolkit/object/mapValues';
import * as api from '../api';
import { ApiError } from './ApiError';
import { watchRequest } from './connection';

const { setToken, ...requests } = api;

let token = null;
let onUnauthorised = () => {};

export function authorise(newToken, whenRejected) {
  token = newToken;
  onUnauthorised = whenRejected;
  setToken(newToken);
}

const afterNextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

const watched =
  (request) =>
  async (...args) => {
    const { isPublic, isRead } = request;
    // A read starts once the screen that wants it has been drawn from the cache.
    if (isRead) await afterNextFrame();
    const sentWith = token;
    // A slow reply to someone who has since signed out must not reach whoever holds the phone now.
    const isForSomeoneElse = () => sentWith && sentWith !== token && !(isPublic && isRead);
    try {
      const reply = await watchRequest(() => request(...args));
      if (isForSomeoneElse()) throw new ApiError(0);
      return reply;
    } catch (error) {
      if (error.status === 401 && sentWith && sentWith === token) onUnauthorised(error);
      throw error.body?.current && isForSomeoneElse() ? new ApiError(0) : error;
    }
  };

export const server = mapValues(requests, watched);
