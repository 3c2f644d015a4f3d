import { Profiler } from 'react';

const committedIds = new Set();

/** For `jest.mock`. Logs `getId(props)` whenever `Component` or a descendant renders. */
export function logCommits(Component, getId) {
  return props => (
    <Profiler id={getId(props)} onRender={id => committedIds.add(id)}>
      <Component {...props} />
    </Profiler>
  );
}

/** Returns the ids that were logged while `run` was running. */
export async function listCommitsDuring(run) {
  committedIds.clear();
  await run();
  return [...committedIds];
}
