import { config } from 'zod';

// Zod compiles parsers with `new Function`, which Hermes does slowly and the web build's security policy
// forbids. This must run before any schema is made.
config({ jitless: true });
