import { DateTime } from 'luxon';
import { NZ_ZONE } from '#rules/nzTime';

const nzDate = (date) => DateTime.fromISO(date, { zone: NZ_ZONE });

export const endOfNzDate = (date) => nzDate(date).endOf('day').toMillis();

/** Narrows a query of orders to those placed within two NZ dates, both included and either optional. */
export const placedBetween = (orders, { from, to }) =>
  orders
    .$if(Boolean(from), (query) => query.where('createdAt', '>=', nzDate(from).toMillis()))
    .$if(Boolean(to), (query) => query.where('createdAt', '<=', endOfNzDate(to)));
