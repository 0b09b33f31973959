// The frame of every page that the server shows a buyer.
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Eta } from 'eta';

const eta = new Eta({ views: import.meta.dirname, cache: true });

// Inline, so that the page is one round trip on a poor connection.
const style = readFileSync(new URL('page.css', import.meta.url), 'utf8');
export const STYLE_SOURCE = `'sha256-${hash('sha256', style, 'base64')}'`;

export const asPage = (reply) => reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');

/** `body` is HTML. */
export const renderPage = ({ settings }, heading, body) =>
  eta.render('frame', { style, supplier: settings.storeName, heading, body });

export const renderMessage = (store, heading, message) =>
  renderPage(store, heading, eta.render('message', { heading, message }));
