/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { getStore } from '../src/services/api';
import { http } from '../src/services/network/http';

const silent = createServer();

afterAll(() => {
  jest.useRealTimers();
  silent.closeAllConnections();
  silent.close();
});

test('a call to a server that never answers is given up after 15 seconds', async () => {
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  Object.assign(http.defaults, { baseURL: `http://127.0.0.1:${silent.address().port}`, proxy: false });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const failed = jest.fn();
  getStore().catch(failed);
  await once(silent, 'request');

  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ status: 0 }));
});
