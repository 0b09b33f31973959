/** Helmet's settings for pages: everything from our own origin, plus whatever a scope adds. */
export const pageHeaders = (directives) => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      ...directives,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

// Helmet works its headers out again for every request, and most of them mean nothing for JSON.
export const DATA_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
};
