/** Records each push in `pushes` instead of sending it. */
export function createFakePushSender() {
  const pushes = [];

  async function sendPush(push) {
    pushes.push(push);
    return { isTokenInvalid: false };
  }

  return { pushes, sendPush };
}
