import axios from 'axios';

const TIMEOUT_MS = 20_000;

/** A refusal by the API or, with status 0 and the code `offline`, no answer from it. */
export class ApiError extends Error {
  constructor({ status, code, message }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

const offline = () => new ApiError({ status: 0, code: 'offline', message: "You're offline" });

/**
 * `getToken` returns the session token, or null. `onUnauthorized` hears that the session has
 * ended. `adapter` replaces axios's transport.
 */
export function createClient({
  baseUrl,
  getToken,
  onUnauthorized,
  timeoutMs = TIMEOUT_MS,
  adapter,
}) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    validateStatus: null,
    ...(adapter && { adapter }),
  });

  async function call(method, url, data) {
    const token = getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { status, data: reply } = await http.request({ method, url, data, headers }).catch(() => {
      throw offline();
    });
    if (reply?.success === true) return reply.data;
    // A proxy or a captive portal answers without our envelope; its 401 or 404 means nothing.
    if (reply?.success !== false) throw offline();
    if (status === 401 && token) await onUnauthorized?.();
    throw new ApiError({ status, code: reply.code, message: reply.message });
  }

  const shareUrl = (id) => `/shares/${encodeURIComponent(id)}`;

  return {
    register: (account) => call('post', '/auth/register', account),
    login: (credentials) => call('post', '/auth/login', credentials),
    requestCode: ({ email }) => call('post', '/auth/code/request', { email }),
    verifyCode: (proof) => call('post', '/auth/code/verify', proof),
    setPassword: ({ password }) => call('post', '/auth/password', { password }),
    logout: () => call('post', '/auth/logout', {}),
    getAccount: () => call('get', '/account'),
    updateAccount: (fields) => call('patch', '/account', fields),
    deleteAccount: () => call('delete', '/account'),
    exportAccount: () => call('get', '/export'),
    sync: ({ cursor, changes }) => call('post', '/sync', { cursor, changes }),
    createShare: (routineId) => call('post', '/shares', { routineId }),
    listShares: () => call('get', '/shares'),
    getShare: (id) => call('get', shareUrl(id)),
    revokeShare: (id) => call('delete', shareUrl(id)),
    getLegalLinks: () => call('get', '/legal'),
    getEntitlement: () => call('get', '/entitlement'),
    submitReceipt: (receipt) => call('post', '/entitlement/receipt', receipt),
    savePushToken: (pushToken) => call('post', '/push-token', pushToken),
  };
}
