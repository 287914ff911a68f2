import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from '../../dev/sample-data/logins.js';
import { requestAnonymously, requestAs, testServer } from './server.js';
import { buildRegistrationPayload, TEST_PASSWORD } from './users.js';

export const NEW_PASSWORD = 'violet-clinic-rota-17';
export const WRONG_PASSWORD = 'incorrect-password';

export function requestRegistration(overrides, server) {
  return requestAnonymously(server)
    .post('/auth/register')
    .send(buildRegistrationPayload(overrides));
}

export function requestSignIn({ email }, password = TEST_PASSWORD, server = testServer) {
  return requestAnonymously(server).post('/auth/login').send({ email, password });
}

/** `login` is a key of SAMPLE_EMAILS. */
export function requestSampleSignIn(login, server) {
  return requestSignIn({ email: SAMPLE_EMAILS[login] }, SAMPLE_PASSWORD, server);
}

export function requestPasswordChange(user, overrides) {
  return requestAs(user)
    .put('/me/password')
    .send({ currentPassword: TEST_PASSWORD, password: NEW_PASSWORD, ...overrides });
}

export function requestEmailChange(user, overrides, server) {
  return requestAs(user, server)
    .put('/me/email')
    .send({ currentPassword: TEST_PASSWORD, email: `new.${user.email}`, ...overrides });
}

export function requestResetCode({ email }, server) {
  return requestAnonymously(server).post('/auth/password-reset').send({ email });
}

export function submitResetCode(
  { email },
  oneTimeCode,
  password = NEW_PASSWORD,
  server = testServer,
) {
  return requestAnonymously(server)
    .post('/auth/password-reset/confirm')
    .send({ email, oneTimeCode, password });
}

export function requestConfirmationCode(user, server) {
  return requestAs(user, server).post('/me/email-confirmation');
}

export function submitConfirmationCode(user, oneTimeCode) {
  return requestAs(user).post('/me/email-confirmation/confirm').send({ oneTimeCode });
}
