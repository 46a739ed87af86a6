const TIMEOUT_MS = 20_000;

/** An error that the API answered with. With no answer, its status is 0 and its code `offline`. */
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
 * `getToken` returns the session token, or null. `onUnauthorized({ wasAccountDeleted })` hears that
 * the session has ended. `deviceKey` is a random text by which the server knows the device again.
 * `adapter` replaces axios's transport.
 */
export function createClient({
  baseUrl,
  getToken,
  onUnauthorized,
  deviceKey,
  timeoutMs = TIMEOUT_MS,
  adapter,
}) {
  async function request(config) {
    // Loaded with the first request, which the app's first screen does not wait for.
    const { default: axios } = await import('axios');
    const settings = { baseURL: baseUrl, timeout: timeoutMs, validateStatus: null, adapter };
    return axios.request({ ...settings, ...config });
  }

  async function call(method, url, data) {
    const token = getToken();
    const headers = {
      ...(deviceKey && { 'Device-Key': deviceKey }),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const { status, data: reply } = await request({ method, url, data, headers }).catch(() => {
      throw offline();
    });
    if (reply?.success === true) return reply.data;
    // A proxy or a captive portal answers without our envelope; its 401 or 404 means nothing.
    if (reply?.success !== false) throw offline();
    const wasAccountDeleted = reply.reason === 'account_deleted';
    if (status === 401 && token) await onUnauthorized?.({ wasAccountDeleted });
    throw new ApiError({ status, code: reply.code, message: reply.message });
  }

  const shareUrl = (id) => `/shares/${encodeURIComponent(id)}`;

  return {
    register: (account) => call('post', '/auth/register', account),
    login: (credentials) => call('post', '/auth/login', credentials),
    requestCode: ({ email }) => call('post', '/auth/code/request', { email }),
    verifyCode: (fields) => call('post', '/auth/code/verify', fields),
    prove: (proof) => call('post', '/auth/proof', proof),
    setPassword: (fields) => call('post', '/auth/password', fields),
    changeEmail: (fields) => call('post', '/auth/email', fields),
    logout: () => call('post', '/auth/logout', {}),
    logoutOthers: () => call('post', '/auth/logout/others', {}),
    logoutByHash: (tokenHash) => call('post', '/auth/logout/by-hash', { tokenHash }),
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
