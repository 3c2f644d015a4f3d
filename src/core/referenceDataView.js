import { addRecord, patchRecord } from './collectionReducers';

const REDUCERS = {
  'license.create': (view, mutation) => addRecord(view, 'licenses', mutation),
  'license.update': (view, mutation) => patchRecord(view, 'licenses', mutation),
  'device.create': (view, mutation) => addRecord(view, 'devices', mutation),
  'device.update': (view, mutation) => patchRecord(view, 'devices', mutation),
};

/** Returns `referenceData` as it will be once the server has applied `mutations`. */
export function buildReferenceDataView(referenceData, mutations) {
  return mutations.reduce(
    (view, mutation) => REDUCERS[mutation.type](view, mutation),
    referenceData,
  );
}
