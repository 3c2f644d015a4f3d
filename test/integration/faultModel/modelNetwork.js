const TARGETS_BY_PATH = { '/sync/pull': 'pull', '/photos': 'upload' };

/** Returns a function that sends a copy of `request` each time that it is called. */
async function recordRequest(request, { isTokenExpired, onResponse }) {
  const body = await request.arrayBuffer();
  const headers = new Headers(request.headers);
  if (isTokenExpired) {
    headers.set('Authorization', 'Bearer expired');
  }
  return async function sendCopy() {
    const { url, method } = request;
    const response = await fetch(url, { method, headers, body });
    const responseBody = await response.json();
    onResponse(responseBody);
    return Response.json(responseBody, { status: response.status });
  };
}

/** Returns the `fetch` of one app process, which reaches the real API through `injector`. */
export function createModelFetch({
  injector,
  isTokenExpired,
  onResponse,
  onViolation,
}) {
  let isRequestActive = false;

  return async function sendRequest(request) {
    // Downloads run outside the sync loop, so they would make a seed's faults depend on timing.
    if (request.url.endsWith('/thumbnail')) {
      throw new TypeError('The fault model serves no downloads');
    }
    if (isRequestActive) {
      onViolation('Two sync requests were active at once');
    }
    isRequestActive = true;
    try {
      const target = TARGETS_BY_PATH[new URL(request.url).pathname] ?? 'push';
      const sendCopy = await recordRequest(request, {
        isTokenExpired: isTokenExpired(),
        onResponse,
      });
      return await injector.runCall(target, sendCopy);
    } finally {
      isRequestActive = false;
    }
  };
}
