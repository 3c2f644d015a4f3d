import { findById } from '../utils/arrays';
import { applyPatch } from './patches';

// Each function applies `mutation` to the list `parent[name]` and returns the new parent.

export function addRecord(parent, name, { payload, localFields }) {
  if (findById(parent[name], payload.id)) {
    return parent;
  }
  return {
    ...parent,
    [name]: [...parent[name], { ...localFields, ...payload }],
  };
}

export function patchRecord(parent, name, { recordId, payload }) {
  const records = parent[name].map(record =>
    record.id === recordId ? applyPatch(record, payload) : record,
  );
  return { ...parent, [name]: records };
}

export function removeRecord(parent, name, { recordId }) {
  return {
    ...parent,
    [name]: parent[name].filter(record => record.id !== recordId),
  };
}
