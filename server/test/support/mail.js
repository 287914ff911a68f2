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

function waitForMessage(recipient, messageIndex = 0) {
  return waitUntil(() => listMessages(recipient)[messageIndex]);
}

export function extractCode(messageText) {
  return messageText.match(/^\d{6}$/m)[0];
}

export async function waitForCode(recipient, messageIndex) {
  const { text } = await waitForMessage(recipient, messageIndex);
  return extractCode(text);
}

/** Sends `requestCode(user)` and returns the one-time code in the resulting message. */
export async function receiveCode(user, requestCode) {
  const messageIndex = listMessages(user).length;
  await requestCode(user).expect(202);
  return waitForCode(user, messageIndex);
}
