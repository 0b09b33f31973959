import { LIMITS } from '#rules/limits';
import { fieldErrors } from '#rules/schemas/fields';
import { ApiError } from '../../src/services/network/ApiError';

/** Everything that the stand-in knows. `reset` in index.js fills it. */
export const state = {};

/** As if sent over the network: nothing is shared, and `undefined` is dropped. */
export const copy = (value) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

export const now = () => (state.frozenAt ?? Date.now()) + state.elapsed;
export const timestamp = () => new Date(now()).toISOString();

export function nextId(table) {
  state.lastIds[table] = (state.lastIds[table] ?? 0) + 1;
  return String(state.lastIds[table]);
}

export const byId = (records, id) => records.find((record) => record.id === id);

export const refusal = (status, code, message, details) =>
  new ApiError(status, copy({ code, message, ...details }));
export const invalid = (fields) => refusal(422, 'invalid', Object.values(fields)[0], { fields });
export const stale = (what, current) =>
  refusal(409, 'stale', `Your ${what} changed on another device.`, { current });

export function found(record, what) {
  if (!record) throw refusal(404, 'not_found', `That ${what} was not found.`);
  return record;
}

export function parsed(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) throw invalid(fieldErrors(error));
  return data;
}

export function pageOf(records, page = 1) {
  const { pageSize } = LIMITS;
  return {
    items: records.slice((page - 1) * pageSize, page * pageSize),
    total: records.length,
    page: Number(page),
    pageSize,
  };
}
