const DIRECTIVES = {
    defaultSrc: ["'self'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    // The device database is WebAssembly in a worker.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", "blob:"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", "data:"],
    // Stored files are read and previewed from the browser's own copy.
    connectSrc: ["'self'", "blob:", "data:"],
    imgSrc: ["'self'", "blob:", "data:"],
    mediaSrc: ["'self'", "blob:"],
    frameSrc: ["blob:"],
    objectSrc: ["blob:"],
};

/** Helmet's options, allowing the inline scripts that have these CSP hashes. */
export const securityHeaders = (scriptHashes = []) => ({
    contentSecurityPolicy: {
        useDefaults: false,
        directives: { ...DIRECTIVES, scriptSrc: [...DIRECTIVES.scriptSrc, ...scriptHashes] },
    },
    // It would cut sign-in popups off from the page that opened them.
    crossOriginOpenerPolicy: false,
    // It would hold for every port of the host, and other programs there may serve plain HTTP.
    strictTransportSecurity: false,
});
