import { isIP } from 'node:net';
import { resolve } from 'node:path';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

/** Reads the settings from environment variables. A bad value throws an error that names it. */
export function readSettings(env = process.env) {
  const text = (name) => env[name]?.trim() || null;
  const choice = (name, choices, fallback) => {
    const value = text(name)?.toLowerCase() ?? fallback;
    if (choices.includes(value)) return value;
    throw new Error(`${name} must be one of ${choices.join(', ')}, not "${value}".`);
  };
  const isOn = (name, fallback) => choice(name, ['on', 'off'], fallback) === 'on';
  const link = (name) => text(name) && readLink(name, text(name));

  return {
    host: text('HOST') ?? '127.0.0.1',
    port: readPort(text('PORT') ?? '3000'),
    dataDir: resolve(text('DATA_DIR') ?? 'data'),
    databaseUrl: readDatabaseUrl(text('DATABASE_URL')),
    cardProcessor: text('CARD_PROCESSOR'),
    publicUrl: readPublicUrl(text('PUBLIC_URL')),
    storeName: text('STORE_NAME'),
    storePhone: text('STORE_PHONE'),
    storeGstNumber: text('STORE_GST_NUMBER'),
    storePrivacyUrl: link('STORE_PRIVACY_URL'),
    storeTermsUrl: link('STORE_TERMS_URL'),
    webApp: isOn('WEB_APP', 'off'),
    trustProxy: readTrustedProxy(text('TRUST_PROXY') ?? 'on'),
    rateLimits: isOn('RATE_LIMITS', 'on'),
    logLevel: choice('LOG_LEVEL', LOG_LEVELS, 'info'),
    demo: false,
  };
}

/** Where the store is, for a message. It leaves out the parts of DATABASE_URL that can hold a password. */
export function storePlace({ databaseUrl, dataDir }) {
  if (!databaseUrl) return dataDir;
  const url = URL.parse(databaseUrl);
  // An unescaped slash in a password would put the rest of it in the path.
  if (!url || url.pathname.includes('@')) return 'DATABASE_URL';
  return `${url.protocol}//${url.host}${url.pathname}`;
}

function readPort(value) {
  if (/^\d+$/.test(value) && Number(value) <= 65535) return Number(value);
  throw new Error(`PORT must be a number from 0 to 65535, not "${value}".`);
}

function readDatabaseUrl(value) {
  if (value === null || /^postgres(ql)?:\/\//.test(value)) return value;
  throw new Error('DATABASE_URL must start with postgres:// or postgresql://.');
}

function readLink(name, value) {
  const url = URL.parse(value);
  if (/^https?:$/.test(url?.protocol)) return url.href;
  throw new Error(`${name} must be a web address, like https://example.co.nz/legal, not "${value}".`);
}

function readPublicUrl(value) {
  if (value === null) return null;
  const url = URL.parse(value);
  if (/^https?:$/.test(url?.protocol) && url.href === url.origin + url.pathname) {
    return url.href.replace(/\/+$/, '');
  }
  throw new Error('PUBLIC_URL must be a plain web address, like https://shop.example.co.nz.');
}

/** `on` believes a proxy on this machine only. Believing everyone would let callers forge addresses. */
function readTrustedProxy(value) {
  if (value.toLowerCase() === 'off') return false;
  if (value.toLowerCase() === 'on') return 'loopback';
  const isProxy = (entry) => entry === 'loopback' || isIP(entry.replace(/\/\d+$/, ''));
  if (value.split(/\s*,\s*/).every(isProxy)) return value;
  throw new Error(`TRUST_PROXY must be off, on, or the proxy's addresses or ranges, not "${value}".`);
}
