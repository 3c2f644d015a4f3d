/** Network conditions between a test phone and its in-memory server. */

export function getPath(request) {
  return new URL(request.url).pathname;
}

export function isPull(request) {
  return getPath(request) === '/sync/pull';
}

export function isUpload(request) {
  return getPath(request) === '/photos';
}

export function isPush(request) {
  return (
    getPath(request) === '/sync/push' ||
    (request.headers.has('Idempotency-Key') && !isUpload(request))
  );
}

export function isAnyRequest() {
  return true;
}

/**
 * Gives each request that `isMatch` accepts to `handleRequest(forwardRequest, request)`. Returns
 * the intercepted `requests`, and `restoreNetwork`.
 */
export function interceptRequests(server, isMatch, handleRequest) {
  const serveRequest = server.fetch;
  const requests = [];
  let isActive = true;
  server.fetch = async request => {
    if (!isActive || !isMatch(request)) {
      return serveRequest(request);
    }
    requests.push(request);
    return handleRequest(() => serveRequest(request.clone()), request);
  };
  return { requests, restoreNetwork: () => (isActive = false) };
}

/** Returns a list that collects the requests that `isMatch` accepts. */
export function recordRequests(server, isMatch) {
  return interceptRequests(server, isMatch, forwardRequest => forwardRequest())
    .requests;
}

export function loseRequest() {
  throw new TypeError('Network request failed');
}

export async function loseResponse(forwardRequest) {
  await forwardRequest();
  loseRequest();
}

export function respondWithError(status, code = 'internal_error') {
  return (forwardRequest, request) =>
    Response.json(
      {
        code,
        message: code,
        details: {},
        mutationId: request.headers.get('Idempotency-Key'),
      },
      { status },
    );
}

export function respondWithHtml(status) {
  return () => new Response('<html>Accept the terms</html>', { status });
}

/** Resolves after `durationMs` of fake time, or rejects when `signal` aborts. */
export function waitUnlessAborted(durationMs, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The request was aborted'));
    signal.addEventListener('abort', handleAbort);
    setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
  });
}

export function delayResponse(durationMs) {
  return async (forwardRequest, request) => {
    const [response] = await Promise.all([
      forwardRequest(),
      waitUnlessAborted(durationMs, request.signal),
    ]);
    return response;
  };
}
