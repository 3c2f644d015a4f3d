/**
 * Leaves the requests that match `urlPattern` unanswered, for a loading or busy state. The returned
 * function fails them and every later one, for an error state.
 */
export async function suspendRequests(phone, urlPattern) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await phone.page.route(urlPattern, async route => {
    await failure;
    await route.abort();
  });
  return failRequests;
}
