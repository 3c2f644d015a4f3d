const STORAGE_METHODS = ['getAllKeys', 'getMany', 'setMany', 'removeMany'];

/** Stands between one app process and its storage and network. After a kill, every call fails. */
export function createFaultInjector({ onDelayedRequest, onDelayedResponse }) {
  let fault = null;
  let isKilled = false;

  function failCall() {
    throw new Error('The fault model failed this call');
  }

  function killProcess() {
    isKilled = true;
  }

  const handlersByKind = {
    failure: failCall,
    async lostResponse(call) {
      await call();
      failCall();
    },
    delayedRequest(call) {
      onDelayedRequest(call);
      failCall();
    },
    async delayedResponse(call) {
      const response = await call();
      await onDelayedResponse();
      return isKilled ? failCall() : response;
    },
    async repeatedRequest(call) {
      const [response] = await Promise.all([call(), call()]);
      return response;
    },
    killBefore() {
      killProcess();
      failCall();
    },
    async killAfter(call) {
      await call();
      killProcess();
      failCall();
    },
  };

  async function runCall(target, call) {
    if (isKilled) {
      failCall();
    }
    if (fault?.target !== target) {
      return call();
    }
    const { kind, skipCount } = fault;
    fault = skipCount > 0 ? { ...fault, skipCount: skipCount - 1 } : null;
    return skipCount > 0 ? call() : handlersByKind[kind](call);
  }

  function wrapStorage(storage) {
    return Object.fromEntries(
      STORAGE_METHODS.map(name => [
        name,
        argument => runCall('storage', () => storage[name](argument)),
      ]),
    );
  }

  function setFault(nextFault) {
    fault = nextFault;
  }

  return {
    runCall,
    wrapStorage,
    setFault,
    killProcess,
    isKilled: () => isKilled,
  };
}
