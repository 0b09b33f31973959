// An administrator can do everything. A branch sign-in works at one location, a centre or the warehouse.
import { Refusal } from '../core/errors.js';

/** The options of a route that a branch sign-in may use too. Any other route is for administrators. */
export const ANY_STAFF = { config: { anyStaff: true } };

export const isAdministrator = (staff) => staff?.locationId === null;

export const worksAt = (staff, locationId) => isAdministrator(staff) || staff.locationId === locationId;

export const forbidden = (message) => new Refusal(403, 'forbidden', message);

/** Gives back an order, or refuses it if it is another location's. */
export function requireOwnOrder({ staff }, order) {
  if (!worksAt(staff, order.locationId)) throw forbidden('That order belongs to another location.');
  return order;
}
