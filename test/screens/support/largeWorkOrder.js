import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_COUNT, MAX_POINT_COUNT } from '../../../src/core/limits';
import { buildPatch } from '../../../src/core/patches';
import { RECTANGLE_OUTLINE } from '../../../src/core/planGeometry';

export const LONG_TEXTS = {
  technician: 'Maximiliana Featherstonehaugh-Cholmondeley de la Fuente',
  client:
    'The North Yorkshire and Humberside Agricultural Grain Storage Co-operative Society Limited',
  address:
    'Warehouse 14B, second loading bay behind the weighbridge, Llanfairpwllgwyngyll Industrial Estate',
  point: 'Behind the north-east bucket elevator inspection hatch',
  species: 'Mediterranean flour moth (mill moth)',
  note: 'Webbing and live larvae along the whole length of the conveyor housing, worst beside the drive motor and under the guard.',
};
const COLUMN_COUNT = 10;
const ROW_COUNT = MAX_POINT_COUNT / COLUMN_COUNT;
const CHECKED_POINT_COUNT = 25;

async function addPoints(sendRequest, orderPath) {
  for (let index = 0; index < MAX_POINT_COUNT; index++) {
    const pointId = randomUUID();
    await sendRequest('POST', `${orderPath}/points`, {
      id: pointId,
      label: LONG_TEXTS.point,
      x: ((index % COLUMN_COUNT) + 0.5) / COLUMN_COUNT,
      y: (Math.floor(index / COLUMN_COUNT) + 0.5) / ROW_COUNT,
    });
    if (index < CHECKED_POINT_COUNT) {
      await sendRequest('POST', `${orderPath}/pest-entries`, {
        id: randomUUID(),
        pointId,
        species: LONG_TEXTS.species,
        level: (index + 2) % 5,
        note: LONG_TEXTS.note,
      });
    }
  }
}

async function addPhotos({ baseUrl, token, workOrderId, jpeg }) {
  for (let index = 0; index < MAX_PHOTO_COUNT; index++) {
    const body = new FormData();
    body.append('id', randomUUID());
    body.append('workOrderId', workOrderId);
    body.append('caption', LONG_TEXTS.note);
    body.append('takenAt', new Date().toISOString());
    body.append('file', new Blob([jpeg]), 'photo.jpg');
    const response = await fetch(`${baseUrl}/photos`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body,
    });
    if (!response.ok) {
      throw new Error(`POST /photos got status=${response.status}`);
    }
  }
}

/** Adds a started work order with long texts and the maximum numbers of points and photos. */
export async function addLargeWorkOrder({
  apiServer,
  branch,
  technician,
  jpeg,
}) {
  const { sendRequest, token } = branch.coordinator;
  const { id } = await branch.addWorkOrder(technician, {
    treatmentTypeName: 'Phosphine fumigation',
    clientName: LONG_TEXTS.client,
    addressLabel: LONG_TEXTS.address,
    notes: LONG_TEXTS.note,
  });
  const orderPath = `/work-orders/${id}`;
  const plan = { widthM: 120, heightM: 160, outline: RECTANGLE_OUTLINE };
  await sendRequest('POST', `${orderPath}/start`);
  await sendRequest(
    'PATCH',
    `${orderPath}/plan`,
    buildPatch(plan, null, Date.now()),
  );
  await addPoints(sendRequest, orderPath);
  await addPhotos({ baseUrl: apiServer.baseUrl, token, workOrderId: id, jpeg });
}
