import { updateRecord } from '../access';

function updateUser({ data, user }, changes) {
  return updateRecord(data, 'users', user.id, changes);
}

function setPassword({ data, user, token, body }) {
  data.passwordsByEmail[user.email] = body.password.trim();
  data.userIdsByToken = Object.fromEntries(
    Object.entries(data.userIdsByToken).filter(
      ([otherToken, userId]) => userId !== user.id || otherToken === token,
    ),
  );
  return updateUser({ data, user }, { hasPassword: true });
}

export const profileRoutes = {
  'GET /me': ({ user }) => user,
  'PATCH /me': context =>
    updateUser(context, { displayName: context.body.displayName.value.trim() }),
  'PUT /me/password': setPassword,
};
