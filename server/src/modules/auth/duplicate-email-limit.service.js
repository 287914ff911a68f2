import { getClientNetwork } from '../rate-limits/rate-limit-keys.js';
import { assertBelowRateLimit, enforceRateLimit } from '../rate-limits/rate-limits.service.js';

const DAY_SECONDS = 24 * 60 * 60;

/**
 * Runs `saveEmail`, and counts its duplicate_email error, which discloses that an account exists.
 * Past the limit, every request from `ipAddress` is rejected, so that the 429 discloses nothing.
 */
export async function limitDuplicateEmails({ pool, config }, ipAddress, saveEmail) {
  const network = getClientNetwork(ipAddress);
  const limit = {
    name: 'duplicate_emails',
    maxCount: config.authRateLimitPerMinute,
    windowSeconds: DAY_SECONDS,
  };

  await assertBelowRateLimit(pool, limit, network);
  try {
    return await saveEmail();
  } catch (error) {
    if (error.code === 'duplicate_email') {
      await enforceRateLimit(pool, limit, network);
    }
    throw error;
  }
}
