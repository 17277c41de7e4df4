/** The page's query string overrides each address, so that a test can use its own server. */
const parameters = new URLSearchParams(location.search);

export const SERVER_URL = parameters.get('server') ?? 'http://127.0.0.1:8000';
export const SIMULATOR_URL = parameters.get('simulator') ?? 'http://127.0.0.1:8001';
