import { generateId } from '../../../src/utils/ids';
import HttpError from '../HttpError';

function findUser(data, email) {
  return data.users.find(
    user => user.isActive && user.email === email.trim().toLowerCase(),
  );
}

export function issueToken(data, user) {
  const token = generateId();
  data.userIdsByToken[token] = user.id;
  return token;
}

export const authRoutes = {
  'POST /auth/code': ({ data, body }) => {
    const user = findUser(data, body.email);
    if (user) {
      data.codesByEmail[user.email] = String(
        Math.floor(Math.random() * 1e6),
      ).padStart(6, '0');
    }
    return Response.json({ expiresInMinutes: 10 }, { status: 202 });
  },

  'POST /auth/verify': ({ data, body }) => {
    const user = findUser(data, body.email);
    if (body.code) {
      if (body.code.replace(/[\s-]/g, '') !== data.codesByEmail[user?.email]) {
        throw new HttpError(401, 'invalid_code');
      }
      delete data.codesByEmail[user.email];
    } else if (
      !body.password ||
      body.password !== data.passwordsByEmail[user?.email]
    ) {
      throw new HttpError(401, 'invalid_password');
    }
    return { token: issueToken(data, user), user };
  },

  'POST /auth/sign-out': ({ data, token }) => {
    delete data.userIdsByToken[token];
    return new Response(null, { status: 204 });
  },
};
