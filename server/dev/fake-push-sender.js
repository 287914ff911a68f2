/** Records each push in `pushes` instead of sending it. */
export function createFakePushSender() {
  const pushes = [];

  async function sendPushes(newPushes) {
    pushes.push(...newPushes);
    return newPushes.map(() => 'sent');
  }

  return { pushes, sendPushes };
}
