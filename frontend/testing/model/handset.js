// One phone's services, without screens. Each start loads them afresh, over the same storage and keychain.
import * as query from '@tanstack/react-query';
import * as axios from 'axios';
import * as zod from 'zod';

const storageOver = (disk) => ({
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, value) => void disk.set(key, value),
  removeItem: async (key) => void disk.delete(key),
  getAllKeys: async () => [...disk.keys()],
  multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
});

/** Every call goes through `network(name, deliver)`. If that rejects without a status, no reply came. */
export async function startPhone({ url, disk, network }) {
  const storage = storageOver(disk);
  jest.resetModules();
  // Libraries keep nothing of a phone's, and are slow to load again.
  jest.doMock('zod', () => zod);
  jest.doMock('axios', () => axios);
  jest.doMock('@tanstack/react-query', () => query);
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-secure-store', () => ({
    getItemAsync: storage.getItem,
    setItemAsync: storage.setItem,
    deleteItemAsync: storage.removeItem,
  }));

  const { ApiError } = require('../../src/services/network/ApiError');
  const { setToken, ...calls } = jest.requireActual('../../src/services/api');
  require('../../src/services/network/http').http.defaults.baseURL = `${url}/api`;
  const api = { setToken };
  for (const [name, call] of Object.entries(calls)) {
    api[name] = (...args) =>
      network(name, () => call(...args)).catch((error) =>
        Promise.reject(error.status ? error : new ApiError(0)),
      );
    Object.assign(api[name], call);
  }
  jest.doMock('../../src/services/api', () => api);

  await require('../../src/services/startup').loadDevice();
  return {
    direct: calls,
    ...require('../../src/services/account/account'),
    ...require('../../src/services/device/attempts'),
    ...require('../../src/services/cart/cart'),
    ...require('../../src/services/cart/cartMirror'),
    ...require('../../src/services/orders/orders'),
    ...require('../../src/services/account/session'),
  };
}
