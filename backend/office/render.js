import { addressLines } from '#rules/address';
import { TRADING_TONES } from '#rules/credit';
import { formatMoney, formatPrice } from '#rules/money';
import { formatDate, formatDateTime } from '#rules/nzTime';
import { describeOptions } from '#rules/options';
import { paymentLabel, STATUS_LABELS, statusLabel } from '#rules/orderStatus';
import { formatPhone } from '#rules/phone';
import { counted, groupThousands } from '#rules/text';
import { pictureUrl } from '../media/urls.js';
import { dollars, writeList, writePairs } from '../values/index.js';
import { isAdministrator } from './roles.js';
import { canFollow, sectionsFor } from './sections.js';

const DONE_COOKIE = 'office_done';

/** What every template can call. */
export const helpers = {
  addressLines,
  counted,
  describeOptions,
  dollars,
  formatDate,
  formatDateTime,
  formatMoney,
  formatPhone,
  formatPrice,
  groupThousands,
  paymentLabel,
  pictureUrl,
  STATUS_LABELS,
  statusLabel,
  TRADING_TONES,
  writeList,
  writePairs,
};

/** Leaves `text` for the page after a redirect, which takes it, so that a reload repeats nothing. */
export function sayOnce(reply, cookie, text) {
  reply.setCookie(cookie, text, { maxAge: 60 });
}

export function takeSaid(reply, cookie) {
  const text = reply.request.cookies?.[cookie];
  if (text) reply.clearCookie(cookie);
  return text;
}

export function render(reply, template, data) {
  const { request, server } = reply;
  const path = request.url.split('?')[0];
  return reply.view(template, {
    path,
    // A refresh must not take a message that is on its way to another tab.
    done: !request.routeOptions.config.inBackground && takeSaid(reply, DONE_COOKIE),
    staff: request.staff,
    storeName: server.store.settings.storeName,
    csrf: request.cookies && reply.generateCsrf(),
    isAdministrator: isAdministrator(request.staff),
    canFollow: (href) => canFollow(request.staff, href),
    sections: sectionsFor(request.staff, path),
    ...data,
  });
}

/** Goes to a page after a change, which says `message` once. */
export function finish(reply, path, message) {
  if (message) sayOnce(reply, DONE_COOKIE, message);
  return reply.redirect(`/office${path}`, 303);
}
