/** The path under which the preview's server proxies the API. */
export const API_PATH = '/api';

/** While this cookie is `true`, the proxy drops every connection. */
export const OFFLINE_COOKIE = 'drumo_preview_offline';
