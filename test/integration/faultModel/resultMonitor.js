/** Returns an observer of response bodies. The API must give each mutation one result. */
export function createResultMonitor(onViolation) {
  const firstCodesById = {};

  return function observeResponse(body) {
    for (const { mutationId, error, code } of body.results ?? [body]) {
      const resultCode = error?.code ?? code ?? 'accepted';
      if (!mutationId || resultCode === 'invalid_token') {
        continue;
      }
      firstCodesById[mutationId] ??= resultCode;
      const firstCode = firstCodesById[mutationId];
      if (resultCode !== firstCode) {
        onViolation(`A mutation got ${firstCode}, then ${resultCode}`);
      }
    }
  };
}
