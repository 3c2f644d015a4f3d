import { findById } from '../../src/utils/arrays';
import HttpError from './HttpError';
import { putWorkOrder } from './mutations';
import { authRoutes, issueToken } from './routes/authRoutes';
import { deletionRequestRoutes } from './routes/deletionRequestRoutes';
import { documentRoutes } from './routes/documentRoutes';
import { historyRoutes } from './routes/historyRoutes';
import { overviewRoutes } from './routes/overviewRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { referenceRoutes } from './routes/referenceRoutes';
import { seriesRoutes } from './routes/seriesRoutes';
import { setupRoutes } from './routes/setupRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { teamRoutes } from './routes/teamRoutes';
import { workOrderRoutes } from './routes/workOrderRoutes';
import { writeRoutes } from './routes/writeRoutes';
import { checkBody } from './validation';

// A handler gets { data, user, token, request, params, query, body } and returns JSON or a Response.
const HANDLERS = {
  ...authRoutes,
  ...deletionRequestRoutes,
  ...documentRoutes,
  ...historyRoutes,
  ...overviewRoutes,
  ...photoRoutes,
  ...profileRoutes,
  ...referenceRoutes,
  ...setupRoutes,
  ...seriesRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...workOrderRoutes,
  ...writeRoutes,
};
const PUBLIC_PATHS = ['/health', '/auth/code', '/auth/verify'];

function matchRoute(method, path) {
  for (const [route, handler] of Object.entries(HANDLERS)) {
    const pattern = new RegExp(
      `^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
    );
    const match = pattern.exec(`${method} ${path}`);
    if (match) {
      return { route, handler, params: match.groups ?? {} };
    }
  }
  throw new HttpError(404, 'not_found');
}

async function readJsonBody(request) {
  const isJson = request.headers.get('Content-Type') === 'application/json';
  const text = isJson && (await request.text());
  return text ? JSON.parse(text) : undefined;
}

async function handleRequest(data, request) {
  const { pathname, searchParams } = new URL(request.url);
  const { route, handler, params } = matchRoute(request.method, pathname);
  const token = request.headers.get('Authorization')?.replace('Bearer ', '');
  const user = findById(data.users, data.userIdsByToken[token]);
  if (!user?.isActive && !PUBLIC_PATHS.includes(pathname)) {
    throw new HttpError(401, 'invalid_token');
  }
  const body = await readJsonBody(request);
  checkBody(route, body);
  const result = await handler({
    data,
    user,
    token,
    request,
    params,
    query: searchParams,
    body,
  });
  return result instanceof Response ? result : Response.json(result);
}

/** One branch of the API in memory, served as a `fetch` function. */
export function createMemoryServer(initialData) {
  const data = {
    users: [],
    licenses: [],
    treatmentTypes: [],
    treatmentProfiles: [],
    devices: [],
    products: [],
    workOrders: [],
    deletionRequests: [],
    mutationLog: [],
    tombstoneIds: [],
    formerAssignments: [],
    photoFiles: {},
    codesByEmail: {},
    passwordsByEmail: {},
    userIdsByToken: {},
    ...initialData,
  };

  async function serveRequest(request) {
    try {
      return await handleRequest(data, request);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const mutationId = request.headers.get('Idempotency-Key');
      return Response.json(
        { ...error.body, mutationId },
        { status: error.status },
      );
    }
  }

  return {
    data,
    fetch: serveRequest,
    issueToken: user => issueToken(data, user),
    getWorkOrder: id => findById(data.workOrders, id),
    /** Changes a work order as another user would. */
    updateWorkOrder: (id, changes) =>
      putWorkOrder(data, { ...findById(data.workOrders, id), ...changes }),
  };
}
