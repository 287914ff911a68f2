import { waitUntil } from './polling.js';

const messages = [];

export const fakeMailer = {
  async sendMail(message) {
    messages.push(message);
  },
};

export function listMessages({ email }) {
  return messages.filter(({ to }) => to === email);
}

/** Sends `requestCode(user)` and returns the one-time code in the resulting message. */
export async function receiveCode(user, requestCode) {
  const messageIndex = listMessages(user).length;
  await requestCode(user).expect(202);
  const message = await waitUntil(() => listMessages(user)[messageIndex]);
  return message.text.match(/\d{6}/)[0];
}
