/** Shares one Bluetooth scan between all searches, because the phone can run only one. */
export function createScanner(bluetooth) {
  const searches = new Set();

  function endSearch(search) {
    if (searches.delete(search) && searches.size === 0) {
      bluetooth.stopScan();
    }
  }

  function handlePeripheral({ id, names }) {
    for (const search of searches) {
      if (names.includes(search.bleName)) {
        endSearch(search);
        search.resolve(id);
      }
    }
  }

  function handleError(error) {
    for (const search of searches) {
      endSearch(search);
      search.reject(error);
    }
  }

  /** Resolves with the id of the peripheral named `bleName`. Never settles once `signal` aborts. */
  function findPeripheral(bleName, signal) {
    return new Promise((resolve, reject) => {
      if (signal.aborted) {
        return;
      }
      const search = { bleName, resolve, reject };
      searches.add(search);
      signal.addEventListener('abort', () => endSearch(search));
      if (searches.size === 1) {
        bluetooth.startScan({
          onPeripheral: handlePeripheral,
          onError: handleError,
        });
      }
    });
  }

  return { findPeripheral };
}
