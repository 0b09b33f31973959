import { create, isCancel } from 'axios';
import { SERVER_URL } from '../../constants/server';
import { Abandoned, ApiError } from './ApiError';

/** The one axios instance. Calls resolve with the reply's body and reject with an ApiError. */
export const http = create({ baseURL: `${SERVER_URL}/api`, timeout: 15_000 });

export function setToken(token) {
  http.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}

http.interceptors.response.use(
  ({ status, data }) => {
    if (status === 204) return undefined;
    // A Wi-Fi sign-in page answers 200 to everything; it is not our server.
    if (typeof data !== 'object') throw new ApiError(0);
    return data;
  },
  (error) => {
    if (isCancel(error)) throw new Abandoned();
    throw new ApiError(error.response?.status ?? 0, error.response?.data || undefined);
  },
);
