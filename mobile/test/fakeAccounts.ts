export const ACCOUNT = {
  uid: 'u1',
  email: 'walker@example.com',
  createdAt: '2027-01-01T00:00:00.000Z',
};
export const PASSWORD = 'a long password';
export const TOKEN = 'fixed-token';

const signedIn = answer => request =>
  request.headers.Authorization === `Bearer ${TOKEN}` ? answer : { status: 401 };

/** The accounts API in memory, with one fixed account. Pass it to `fakeBackend`. */
export const fakeAccounts = {
  'POST /auth/register': () => ({ status: 409 }),
  'POST /auth/login': ({ body }) =>
    body.email === ACCOUNT.email && body.password === PASSWORD
      ? { data: { token: TOKEN, user: ACCOUNT } }
      : { status: 401 },
  'GET /auth/me': signedIn({ data: ACCOUNT }),
  'DELETE /auth/me': signedIn({ status: 204, data: '' }),
};
