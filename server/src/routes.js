import { createAccountRoutes } from './modules/account/account.routes.js';
import { createAuditRoutes } from './modules/audit/audit.routes.js';
import { createAuthRoutes } from './modules/auth/auth.routes.js';
import { createBookmarkRoutes } from './modules/bookmarks/bookmarks.routes.js';
import { createCategoryRoutes } from './modules/categories/categories.routes.js';
import { createConditionRoutes } from './modules/conditions/conditions.routes.js';
import { createCpdRoutes } from './modules/cpd/cpd.routes.js';
import { createDataBankRoutes } from './modules/databank/databank.routes.js';
import { createNoticeRoutes } from './modules/databank/notices.routes.js';
import { createHealthRoutes } from './modules/health/health.routes.js';
import { createCategorySubscriptionRoutes } from './modules/help-requests/category-subscriptions.routes.js';
import { createHubRoutes } from './modules/hub/hub.routes.js';
import { createProfileRoutes } from './modules/members/profiles.routes.js';
import { createApplicantRoutes } from './modules/moderation/applicants.routes.js';
import { createCurationRoutes } from './modules/moderation/curation.routes.js';
import { createMemberRoutes } from './modules/moderation/members.routes.js';
import { createReportRoutes } from './modules/moderation/reports.routes.js';
import { createSummaryRoutes } from './modules/moderation/summary.routes.js';
import { createDeviceRoutes } from './modules/notifications/devices.routes.js';
import { createNotificationRoutes } from './modules/notifications/notifications.routes.js';
import { createPostRoutes } from './modules/posts/posts.routes.js';
import { createEndorsementRoutes } from './modules/queries/endorsements.routes.js';
import { createQueryRoutes } from './modules/queries/queries.routes.js';
import { createReplyRoutes } from './modules/queries/replies.routes.js';
import { createSubscriptionRoutes } from './modules/queries/subscriptions.routes.js';
import { createBlockRoutes } from './modules/users/blocks.routes.js';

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
    ...createCategorySubscriptionRoutes(dependencies),
    ...createConditionRoutes(),
    ...createCurationRoutes(dependencies),
    ...createCpdRoutes(dependencies),
    ...createDataBankRoutes(dependencies),
    ...createDeviceRoutes(dependencies),
    ...createEndorsementRoutes(dependencies),
    ...createHealthRoutes(dependencies),
    ...createHubRoutes(dependencies),
    ...createMemberRoutes(dependencies),
    ...createSummaryRoutes(dependencies),
    ...createNoticeRoutes(dependencies),
    ...createNotificationRoutes(dependencies),
    ...createPostRoutes(dependencies),
    ...createProfileRoutes(dependencies),
    ...createQueryRoutes(dependencies),
    ...createReplyRoutes(dependencies),
    ...createReportRoutes(dependencies),
    ...createSubscriptionRoutes(dependencies),
  };
}
