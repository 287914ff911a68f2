import { limitDuplicateEmails } from '../auth/duplicate-email-limit.service.js';
import { changePassword } from '../auth/password-changes.service.js';
import { getUser } from '../users/users.service.js';
import { deleteAccount, resubmitApplication, updateProfile } from './account.service.js';
import {
  cancelEmailChange,
  changeEmail,
  confirmEmail,
  getEmailConfirmation,
  requestEmailConfirmation,
} from './email.service.js';
import { writeAccountExport } from './export.service.js';

export function createAccountRoutes({ pool, mailer, config }) {
  return {
    async getCurrentUser({ user }, response) {
      response.json(await getUser(pool, user.id));
    },

    async updateProfile({ body, user }, response) {
      response.json(await updateProfile(pool, { userId: user.id, input: body }));
    },

    async resubmitApplication({ body, user }, response) {
      response.json(await resubmitApplication(pool, { userId: user.id, input: body }));
    },

    async getEmailConfirmation({ user }, response) {
      response.json(await getEmailConfirmation({ pool, mailer }, user.id));
    },

    async requestEmailConfirmation({ user }, response) {
      await requestEmailConfirmation({ pool, mailer }, user.id);
      response.status(202).end();
    },

    async confirmEmail({ body, user }, response) {
      response.json(await confirmEmail(pool, { userId: user.id, oneTimeCode: body.oneTimeCode }));
    },

    async changeEmail({ body, user, ip }, response) {
      const changedUser = await limitDuplicateEmails({ pool, config }, ip, () =>
        changeEmail({ pool, mailer }, { userId: user.id, ipAddress: ip, input: body }),
      );
      response.json(changedUser);
    },

    async cancelEmailChange({ user }, response) {
      response.json(await cancelEmailChange(pool, user.id));
    },

    async changePassword({ body, user, sessionId, ip }, response) {
      await changePassword(pool, { userId: user.id, sessionId, ipAddress: ip, input: body });
      response.status(204).end();
    },

    async exportAccount({ user }, response) {
      await writeAccountExport(pool, { userId: user.id, outputStream: response.type('json') });
    },

    async deleteAccount({ user }, response) {
      await deleteAccount(pool, user.id);
      response.status(204).end();
    },
  };
}
