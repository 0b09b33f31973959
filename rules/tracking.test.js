import assert from 'node:assert/strict';
import test from 'node:test';
import { LINKED_CARRIERS, trackingOf } from './tracking.js';

test('a common courier is linked however its name is typed', () => {
  const hosts = {
    'nz post': 'www.nzpost.co.nz',
    CourierPost: 'www.nzpost.co.nz',
    'New Zealand Couriers': 'nzcouriers.co.nz',
    'Post Haste Couriers': 'posthaste.co.nz',
    Fastway: 'www.aramex.co.nz',
    'DHL Express': 'www.dhl.com',
  };
  for (const [carrier, host] of Object.entries(hosts))
    assert.equal(new URL(trackingOf(carrier, '1').url).host, host);
});

test('the number is one value in the link, without its spaces', () => {
  for (const carrier of LINKED_CARRIERS) {
    const { searchParams } = new URL(trackingOf(carrier, 'AB 12&x=#3').url);
    assert.equal([...searchParams.values()].at(-1), 'AB12&x=#3');
  }
});

test('there is no link without both a known carrier and a number', () => {
  assert.deepEqual(trackingOf('Our own van', '7'), { carrier: 'Our own van', number: '7', url: null });
  assert.deepEqual(trackingOf('NZ Post', null), { carrier: 'NZ Post', number: null, url: null });
  assert.deepEqual(trackingOf(null, '7'), { carrier: null, number: '7', url: null });
  assert.equal(trackingOf(null, null), null);
});
