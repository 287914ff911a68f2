import { createAccountRoutes } from './modules/account/account.routes.js';
import { createApplicantRoutes } from './modules/applicants/applicants.routes.js';
import { createAuditRoutes } from './modules/audit/audit.routes.js';
import { createAuthRoutes } from './modules/auth/auth.routes.js';
import { createBlockRoutes } from './modules/blocks/blocks.routes.js';
import { createBookmarkRoutes } from './modules/bookmarks/bookmarks.routes.js';
import { createCategoryRoutes } from './modules/categories/categories.routes.js';
import { createConditionRoutes } from './modules/conditions/conditions.routes.js';
import { createDataBankRoutes } from './modules/databank/databank.routes.js';
import { createDeviceRoutes } from './modules/devices/devices.routes.js';
import { createEndorsementRoutes } from './modules/endorsements/endorsements.routes.js';
import { createHealthRoutes } from './modules/health/health.routes.js';
import { createHubRoutes } from './modules/hub/hub.routes.js';
import { createMemberRoutes } from './modules/members/members.routes.js';
import { createModerationRoutes } from './modules/moderation/moderation.routes.js';
import { createNotificationRoutes } from './modules/notifications/notifications.routes.js';
import { createQueryRoutes } from './modules/queries/queries.routes.js';
import { createReplyRoutes } from './modules/replies/replies.routes.js';
import { createReportRoutes } from './modules/reports/reports.routes.js';
import { createSubscriptionRoutes } from './modules/subscriptions/subscriptions.routes.js';

/** Returns the request handlers, keyed by the operationId in openapi.yaml. */
export function createRoutes(dependencies) {
  return {
    ...createAccountRoutes(dependencies),
    ...createApplicantRoutes(dependencies),
    ...createAuditRoutes(dependencies),
    ...createAuthRoutes(dependencies),
    ...createBlockRoutes(dependencies),
    ...createBookmarkRoutes(dependencies),
    ...createCategoryRoutes(dependencies),
    ...createConditionRoutes(),
    ...createDataBankRoutes(dependencies),
    ...createDeviceRoutes(dependencies),
    ...createEndorsementRoutes(dependencies),
    ...createHealthRoutes(dependencies),
    ...createHubRoutes(dependencies),
    ...createMemberRoutes(dependencies),
    ...createModerationRoutes(dependencies),
    ...createNotificationRoutes(dependencies),
    ...createQueryRoutes(dependencies),
    ...createReplyRoutes(dependencies),
    ...createReportRoutes(dependencies),
    ...createSubscriptionRoutes(dependencies),
  };
}
