import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { formatPhone, normalisePhone } from '../phone.js';
import { addressSchema, registerSchema, resetSchema, updateMeSchema } from './account.js';
import { fieldErrors } from './fields.js';
import { enquirySchema, orderSchema } from './order.js';

const faults = (schema, input) => {
  const { error } = schema.safeParse(input);
  return error ? Object.keys(fieldErrors(error)) : [];
};
const ADDRESS = {
  label: 'Yard',
  line1: '1 Example Road',
  suburb: 'RD 2',
  city: 'Ashburton',
  postcode: '0626',
};
const ORDER = {
  lines: [{ variantId: '1', qty: 1, unitCents: 5 }],
  deliveryType: 'pickup',
  centreId: '1',
  paymentMethod: 'card',
};

test('phones are accepted as people type them, and shown grouped', () => {
  const typed = {
    '021 123 4567': '021 123 4567',
    '(09) 379 1234': '09 379 1234',
    '+64 (0)21 123 4567': '021 123 4567',
    '0064 21 123 4567': '021 123 4567',
    '0800 123 456': '0800 123 456',
    '021.123.456': '021 123 456',
    '\u202a+64 21 0234\u20115678\u202c': '021 0234 5678',
  };
  for (const [input, shown] of Object.entries(typed)) assert.equal(formatPhone(normalisePhone(input)), shown);
  assert.equal(updateMeSchema.parse({ phone: '+64 21 0234 5678' }).phone, '02102345678');
  for (const phone of ['+61 412 345 678', '1234567', '021 123 456 789', '021 CALL ME', ''])
    assert.deepEqual(faults(updateMeSchema, { phone }), ['phone']);
});

test('a phone is the same with its 0, without it, or after 64', () => {
  for (const phone of ['64211234567', '21 123 4567'])
    assert.equal(updateMeSchema.parse({ phone }).phone, '0211234567');
  assert.equal(normalisePhone('6 412 3456'), '064123456');
  fc.assert(
    fc.property(
      fc.stringMatching(/^(2\d{7,9}|[34679]\d{7}|800\d{6})$/),
      fc.constantFrom('', '0', '64', '64 0', '+64', '0064'),
      (number, prefix) => assert.equal(normalisePhone(`${prefix} ${number}`), `0${number}`),
    ),
    { seed: 8 },
  );
});

test('an email may have macrons, however the keyboard composes them', () => {
  const { email } = registerSchema.shape;
  for (const typed of ['kia@māori.nz', 'kia@ma\u0304ori.nz'])
    assert.equal(email.parse(typed), 'kia@māori.nz');
  for (const typed of ['tāne@example.co.nz', "o'example+site@a-b.example.com"])
    assert.equal(email.parse(typed), typed);
  for (const typed of [
    'kia@māori',
    'kia ora@māori.nz',
    'a@b@example.com',
    'a..b@example.com',
    'a@example..nz',
    'a@example.nz?cc=b',
    'a@ex\u200bample.nz',
  ])
    assert.equal(email.safeParse(typed).success, false, typed);
});

test('a phone survives being shown and typed again', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^0[1-9]\d{6,9}$/), (digits) =>
      assert.equal(normalisePhone(formatPhone(digits)), digits),
    ),
    { seed: 8 },
  );
});

test('postcodes are four digits of text', () => {
  assert.equal(addressSchema.parse(ADDRESS).postcode, '0626');
  for (const postcode of ['626', '60A', '06260', 626])
    assert.deepEqual(faults(addressSchema, { ...ADDRESS, postcode }), ['postcode']);
});

test('names keep macrons, apostrophes and other scripts, but not control characters', () => {
  for (const name of ['Tāne O’Example', "D'Example", '王小明', 'محمد'])
    assert.equal(updateMeSchema.parse({ name: ` ${name} ` }).name, name);
  for (const name of ['a\0b', 'a\nb', '\ud800', ' ', 'x'.repeat(101)])
    assert.deepEqual(faults(updateMeSchema, { name }), ['name']);
});

test('"" and null clear an optional field, absence leaves it, and a status cannot be sent', () => {
  assert.deepEqual(
    updateMeSchema.parse({ company: ' ', tradingAccountNo: null, tradingStatus: 'verified', creditLimit: 9 }),
    { company: null, tradingAccountNo: null },
  );
});

test('passwords are 8 to 128 characters and are never trimmed', () => {
  const person = { name: 'A', phone: '021 000 000', email: ' a@example.com ' };
  assert.equal(registerSchema.parse({ ...person, password: ' 123456 ' }).password, ' 123456 ');
  for (const length of [7, 129])
    assert.deepEqual(faults(registerSchema, { ...person, password: 'x'.repeat(length) }), ['password']);
});

test('a reset code may be typed in groups', () => {
  assert.equal(
    resetSchema.parse({ email: 'a@example.com', code: '0123 4567', newPassword: '12345678' }).code,
    '01234567',
  );
});

test('an order needs whole quantities, a place to go and a short reference', () => {
  assert.deepEqual(faults(orderSchema, ORDER), []);
  for (const qty of [0, 1.5, 10_000, '2'])
    assert.deepEqual(faults(orderSchema, { ...ORDER, lines: [{ ...ORDER.lines[0], qty }] }), ['lines.0.qty']);
  assert.deepEqual(faults(orderSchema, { ...ORDER, centreId: null }), ['centreId']);
  assert.deepEqual(faults(orderSchema, { ...ORDER, deliveryType: 'courier' }), ['address']);
  assert.deepEqual(faults(orderSchema, { ...ORDER, address: { ...ADDRESS, postcode: '60A' } }), [
    'address.postcode',
  ]);
  assert.deepEqual(faults(orderSchema, { ...ORDER, reference: 'x'.repeat(41) }), ['reference']);
});

test('a message is 10 to 1,000 characters', () => {
  const withLength = (length) => faults(enquirySchema, { topic: 'other', message: 'x'.repeat(length) });
  assert.deepEqual([9, 10, 1000, 1001].map(withLength), [['message'], [], [], ['message']]);
});
