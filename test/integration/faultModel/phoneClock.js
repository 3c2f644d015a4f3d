/** Gives each phone of one process its own Date.now(). */
import { AsyncLocalStorage } from 'node:async_hooks';

const currentClock = new AsyncLocalStorage();
const getTrueNowMs = Date.now;

export function installPhoneClocks() {
  Date.now = () => getTrueNowMs() + (currentClock.getStore()?.errorMs ?? 0);
}

/** Within `task` and all that it awaits, Date.now() is off by `clock.errorMs`. */
export function runWithClock(clock, task) {
  return currentClock.run(clock, task);
}
