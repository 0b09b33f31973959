import { findChromium } from '../../scripts/support/chromium.js';

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] };

/** A phone far from New Zealand's time zone, so that any use of the device's own zone shows. */
export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, timezoneId: 'America/Denver' };
