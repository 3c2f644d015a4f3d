import { generateId } from '../../../src/utils/ids';
import { getRecord, restrictToCoordinators, updateRecord } from '../access';
import HttpError from '../HttpError';
import { buildPage } from '../pagination';

function serializeMember(user) {
  return { lastSyncedAt: null, ...user };
}

function listMembers({ data, query }) {
  const members = data.users
    .map(serializeMember)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  return buildPage(members, query);
}

function inviteUser({ data, body }) {
  const email = body.email.trim().toLowerCase();
  if (data.users.some(user => user.email === email)) {
    throw new HttpError(409, 'email_in_use');
  }
  const user = {
    id: generateId(),
    authId: generateId(),
    branchId: data.branch.id,
    role: 'technician',
    isActive: true,
    hasPassword: false,
    createdAt: new Date().toISOString(),
    erasedAt: null,
    ...body,
    email,
  };
  data.users = [...data.users, user];
  return Response.json(serializeMember(user), { status: 201 });
}

function resendInvitation({ data, params }) {
  const user = getRecord(data.users, params.record_id);
  if (!user.isActive) {
    throw new HttpError(409, 'user_inactive');
  }
  return Response.json(serializeMember(user), { status: 202 });
}

export function deactivateUser(data, userId) {
  const hasOtherCoordinator = data.users.some(
    user => user.id !== userId && user.isActive && user.role === 'coordinator',
  );
  if (!hasOtherCoordinator) {
    throw new HttpError(409, 'last_coordinator');
  }
  data.userIdsByToken = Object.fromEntries(
    Object.entries(data.userIdsByToken).filter(([, id]) => id !== userId),
  );
  return updateRecord(data, 'users', userId, { isActive: false });
}

function reactivateUser(data, userId) {
  if (getRecord(data.users, userId).erasedAt) {
    throw new HttpError(409, 'user_erased');
  }
  return updateRecord(data, 'users', userId, { isActive: true });
}

export const teamRoutes = restrictToCoordinators({
  'GET /users': listMembers,
  'POST /users': inviteUser,
  'POST /users/{record_id}/resend-invitation': resendInvitation,
  'POST /users/{record_id}/deactivate': ({ data, params }) =>
    serializeMember(deactivateUser(data, params.record_id)),
  'POST /users/{record_id}/reactivate': ({ data, params }) =>
    serializeMember(reactivateUser(data, params.record_id)),
});
