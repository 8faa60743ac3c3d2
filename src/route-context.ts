/** Metro collects every file under `app/` when it bundles. */
export const routeContext = require.context('./app');
