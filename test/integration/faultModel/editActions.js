/** The field work of the model. Each action does nothing if the app would not offer it. */
import { listUncheckedPoints } from '../../../src/core/completion';
import { buildPointEdit } from '../../../src/core/points';
import { canDeleteRecord } from '../../../src/core/workOrders';
import { generateId } from '../../../src/utils/ids';
import { DECODABLE_PHOTO_URI } from '../support/photo';
import { COLLECTIONS_BY_RECORD_TYPE } from './viewValues';

const DELETABLE_TYPES = ['point', 'reading', 'pestEntry', 'productApplication'];

/** A low `selector` prefers the newest record. */
function selectRecord(records, selector) {
  return records.at(-1 - (selector % records.length));
}

function saveEdit(phone, edit) {
  return phone.session.edits.saveEdit({
    workOrderId: phone.workOrderId,
    ...edit,
  });
}

function saveReading(phone, point) {
  return saveEdit(phone, {
    type: 'reading.create',
    payload: {
      id: generateId(),
      pointId: point.id,
      source: 'manual',
      mode: 'instant',
      quantity: 'temperature',
      unit: '°C',
      value: 20,
    },
  });
}

function editSiteData({ phone, uniqueNumber }) {
  return saveEdit(phone, {
    type: 'siteData.update',
    record: phone.getView().siteData,
    values: { areaM2: uniqueNumber },
  });
}

function addPoint({ phone }) {
  const { id, points } = phone.getView();
  return saveEdit(phone, buildPointEdit({ workOrderId: id, points }));
}

async function renamePoint({ phone, selector, uniqueNumber }) {
  const record = selectRecord(phone.getView().points, selector);
  if (record) {
    await saveEdit(phone, {
      type: 'point.update',
      recordId: record.id,
      record,
      values: { label: `Label ${uniqueNumber}` },
    });
  }
}

async function addReading({ phone, selector }) {
  const point = selectRecord(phone.getView().points, selector);
  if (point) {
    await saveReading(phone, point);
  }
}

async function addPestEntry({ phone, selector }) {
  const point = selectRecord(phone.getView().points, selector);
  if (point) {
    await saveEdit(phone, {
      type: 'pestEntry.create',
      payload: {
        id: generateId(),
        pointId: point.id,
        species: 'Rice weevil',
        level: 2,
      },
    });
  }
}

async function addProductApplication({ phone, branch: { product } }) {
  await startOrder({ phone });
  await saveEdit(phone, {
    type: 'productApplication.create',
    payload: { id: generateId(), productId: product.id, amount: 1, unit: 'g' },
    localFields: { product },
  });
}

async function deleteRecord({ phone, selector }) {
  const workOrder = phone.getView();
  const edits = DELETABLE_TYPES.flatMap(type =>
    workOrder[COLLECTIONS_BY_RECORD_TYPE[type]]
      .filter(record => canDeleteRecord(record, phone.account.user))
      .map(record => ({ type: `${type}.delete`, recordId: record.id })),
  );
  if (edits.length > 0) {
    await saveEdit(phone, selectRecord(edits, selector));
  }
}

function addPhoto({ phone }) {
  return phone.session.photos.addPhoto({
    workOrderId: phone.workOrderId,
    sourceUri: DECODABLE_PHOTO_URI,
  });
}

async function captionPhoto({ phone, selector, uniqueNumber }) {
  const record = selectRecord(phone.getView().photos, selector);
  if (record) {
    await saveEdit(phone, {
      type: 'photo.update',
      recordId: record.id,
      record,
      values: { caption: `Caption ${uniqueNumber}` },
    });
  }
}

async function deletePhoto({ phone, selector }) {
  const photo = selectRecord(phone.getView().photos, selector);
  if (photo && canDeleteRecord(photo, phone.account.user)) {
    await phone.session.photos.deletePhoto({
      workOrderId: phone.workOrderId,
      photoId: photo.id,
    });
  }
}

async function startOrder({ phone }) {
  if (phone.getView().status === 'pending') {
    await saveEdit(phone, { type: 'workOrder.start' });
  }
}

/** First adds whatever Complete requires. */
async function completeOrder(context) {
  const { phone } = context;
  const workOrder = phone.getView();
  if (workOrder.status !== 'in_progress') {
    return;
  }
  if (workOrder.siteData.areaM2 === null) {
    await editSiteData(context);
  }
  if (workOrder.photos.length === 0) {
    await addPhoto(context);
  }
  for (const point of listUncheckedPoints(workOrder)) {
    await saveReading(phone, point);
  }
  await saveEdit(phone, { type: 'workOrder.complete' });
}

export const EDIT_ACTIONS = {
  editSiteData,
  addPoint,
  renamePoint,
  addReading,
  addPestEntry,
  addProductApplication,
  deleteRecord,
  addPhoto,
  captionPhoto,
  deletePhoto,
  startOrder,
  completeOrder,
};
