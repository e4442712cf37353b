/** Logs name routes rather than addresses, and errors without the values that drivers attach. */
export const loggerOptions = (level) => ({
    level,
    serializers: {
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
    },
});
