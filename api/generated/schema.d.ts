// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the database accepts writes */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create a pending account and sign in
     * @description With mail configured, also emails a confirmation code.
     */
    post: operations['registerUser'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in */
    post: operations['signIn'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End this session */
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout-others': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End my other sessions, with their sockets and pushes */
    post: operations['signOutOtherSessions'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Email a one-time code to a confirmed address
     * @description The response is the same whether or not the address has an account.
     */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Set a new password and end every session */
    post: operations['confirmPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read my account */
    get: operations['getCurrentUser'];
    put?: never;
    post?: never;
    /**
     * Delete my account and keep my posts without an author
     * @description For 30 days, its tokens get invalid_token with the field rule accountDeleted.
     */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    /** Edit my profile */
    patch: operations['updateProfile'];
    trace?: never;
  };
  '/me/application': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replace a pending or rejected application */
    put: operations['resubmitApplication'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/email-confirmation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read whether a confirmation code can be requested or entered */
    get: operations['getEmailConfirmation'];
    put?: never;
    /** Email a one-time code to my pendingEmail, or else to my email */
    post: operations['requestEmailConfirmation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/email-confirmation/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Confirm my address
     * @description A pendingEmail replaces email, and a confirmed previous address is notified.
     */
    post: operations['confirmEmail'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/email': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Change my address
     * @description With mail configured, sets pendingEmail and emails it a confirmation code. Otherwise replaces email with an unconfirmed one. The current email only clears pendingEmail.
     */
    put: operations['changeEmail'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/pending-email': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Cancel an unconfirmed change of address */
    delete: operations['cancelEmailChange'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Change my password and end my other sessions
     * @description A password equal to currentPassword fails with the field rule unchangedPassword.
     */
    put: operations['changePassword'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export my data */
    get: operations['exportAccount'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Attach a push token to this session */
    post: operations['registerDevice'];
    /** Remove this session's push token */
    delete: operations['unregisterDevice'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/categories': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List categories in order */
    get: operations['listCategories'];
    put?: never;
    /** Add a category, last by default */
    post: operations['createCategory'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/categories/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete an unused category */
    delete: operations['deleteCategory'];
    options?: never;
    head?: never;
    /** Rename or move a category */
    patch: operations['updateCategory'];
    trace?: never;
  };
  '/moderation/category-order': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set the order of all categories */
    put: operations['reorderCategories'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conditions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search the bundled condition list by prefix */
    get: operations['searchConditions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/queries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List queries, open first, then newest first
     * @description q keeps the queries whose text, tags and visible replies hold every word, or another name for it. When no query does, common words are ignored and a medicine's class also matches.
     */
    get: operations['listQueries'];
    put?: never;
    /**
     * Post a query
     * @description categoryId is required once any category exists.
     */
    post: operations['createQuery'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/queries/related': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Rank up to three open queries by their relation to a draft
     * @description A read. POST keeps draft text out of URLs.
     */
    post: operations['findRelatedQueries'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/queries/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a query */
    get: operations['getQuery'];
    put?: never;
    post?: never;
    /** Delete my query while it has no reply and no open report */
    delete: operations['deleteQuery'];
    options?: never;
    head?: never;
    /** Edit my open query */
    patch: operations['updateQuery'];
    trace?: never;
  };
  '/queries/{id}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept a reply, resolve the query and create its Data Bank entry */
    post: operations['acceptReply'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/queries/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Mark a thread read
     * @description Marks my reply, help_request and accept_reminder notifications of the query read.
     */
    post: operations['markQueryRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/queries/{id}/subscription': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Follow a query */
    put: operations['createSubscription'];
    post?: never;
    /** Stop following a query */
    delete: operations['deleteSubscription'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/queries/{id}/replies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List replies, oldest first */
    get: operations['listReplies'];
    put?: never;
    /** Reply to an open query and follow it */
    post: operations['createReply'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/replies/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete my reply while its query is open */
    delete: operations['deleteReply'];
    options?: never;
    head?: never;
    /** Edit my reply while its query is open */
    patch: operations['updateReply'];
    trace?: never;
  };
  '/replies/{id}/endorsement': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Agree with another member's reply */
    put: operations['createEndorsement'];
    post?: never;
    /** Withdraw my agreement */
    delete: operations['deleteEndorsement'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/category-subscriptions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the categories in which I offer help */
    get: operations['getCategorySubscriptions'];
    /** Replace the categories in which I offer help */
    put: operations['replaceCategorySubscriptions'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/users/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a verified member's profile */
    get: operations['getMemberProfile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/users/{id}/advice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a verified member's advice in the Data Bank, last accepted first */
    get: operations['listMemberAdvice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/replies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List my replies, newest first */
    get: operations['listOwnReplies'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/databank': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search available entries by keyword prefix */
    get: operations['searchEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/databank/related': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Rank up to five entries by their relation to a search or a draft
     * @description A read. POST keeps draft text out of URLs.
     */
    post: operations['findRelatedEntries'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/databank/newest': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List the ids and revisions of the newest 200 available entries
     * @description POST /posts/changes returns those that the phone lacks, for offline search.
     */
    get: operations['listNewestEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/databank/{id}/related': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Rank up to five other entries by their relation to an available entry */
    get: operations['listEntriesRelatedToEntry'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/databank/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read an available entry */
    get: operations['getEntry'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Change an entry's category or hidden flag */
    patch: operations['updateEntry'];
    trace?: never;
  };
  '/databank/{id}/notices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Add a notice to an entry, as its adviser or a moderator
     * @description Notifies the asker, the adviser, subscribers, endorsers and bookmarkers.
     */
    post: operations['createNotice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notices/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Erase a notice */
    delete: operations['eraseNotice'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/hidden-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the entries that moderators hid, newest first */
    get: operations['listHiddenEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/hub': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Learning Hub items, newest first
     * @description q searches the title and summary, by the rules of GET /queries.
     */
    get: operations['listHubItems'];
    put?: never;
    /** Post an item */
    post: operations['createHubItem'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/hub/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read an item */
    get: operations['getHubItem'];
    put?: never;
    post?: never;
    /** Delete my item */
    delete: operations['deleteHubItem'];
    options?: never;
    head?: never;
    /** Edit my item */
    patch: operations['updateHubItem'];
    trace?: never;
  };
  '/posts/changes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * List the targets that are unavailable or have another revision
     * @description A read. POST carries more targets than a URL can.
     */
    post: operations['listPostChanges'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookmarks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List my bookmarks, newest first */
    get: operations['listBookmarks'];
    put?: never;
    /** Bookmark a target */
    post: operations['createBookmark'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookmarks/{targetType}/{targetId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a bookmark if it exists */
    delete: operations['deleteBookmark'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cpd-records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List my CPD records, latest activityDate first
     * @description The totals cover the whole range.
     */
    get: operations['listCpdRecords'];
    put?: never;
    /**
     * Add a record to my CPD log
     * @description activityDate must have begun in some time zone. codeTheme needs the regulator nmc.
     *     targetType and targetId come together, and name an available post.
     */
    post: operations['createCpdRecord'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cpd-records/suggestions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List my newest accepted advice and resolved queries that have no record
     * @description At most 3, from the last 90 days. Omits withdrawn advice and blocked members' queries.
     */
    get: operations['listCpdSuggestions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cpd-records/evidence/{targetType}/{targetId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List what I did in a post */
    get: operations['getCpdEvidence'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cpd-records/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Export my CPD log as an A4 PDF
     * @description A range with more than 1,000 records is range_too_large.
     */
    get: operations['exportCpdLog'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cpd-records/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read my record */
    get: operations['getCpdRecord'];
    put?: never;
    post?: never;
    /** Delete my record */
    delete: operations['deleteCpdRecord'];
    options?: never;
    head?: never;
    /** Edit my record */
    patch: operations['updateCpdRecord'];
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List my notifications, newest first */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read-all': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark all my notifications read */
    post: operations['markAllNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark one notification read */
    post: operations['markNotificationRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocked-users': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the members whom I blocked, newest first */
    get: operations['listBlockedUsers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocked-users/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Block a member */
    put: operations['blockUser'];
    post?: never;
    /** Unblock a member */
    delete: operations['unblockUser'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Report another member's content
     * @description The third open report hides the target pending review. A member's second report on a target updates their open report.
     */
    post: operations['createReport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List targets with open reports, urgent first and then oldest first */
    get: operations['listReportedTargets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reports/{targetType}/{targetId}/dismiss': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Close a target's reports and show it again */
    post: operations['dismissReports'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reports/{targetType}/{targetId}/remove': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Remove a post, and close its reports if it has any */
    post: operations['removeReportedTarget'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count each queue's cases, and date the oldest */
    get: operations['getModerationSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/statistics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count the queries of the last 30 days, and time their first reply from another member */
    get: operations['getForumStatistics'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/applicants': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List pending applicants, oldest first */
    get: operations['listApplicants'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/applicants/{id}/approve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify an applicant */
    post: operations['approveApplicant'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/applicants/{id}/reject': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reject an applicant */
    post: operations['rejectApplicant'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/users': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Find users by name, email or registration number, newest first */
    get: operations['searchUsers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/users/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a user */
    get: operations['getUser'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/users/{id}/posts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a user's queries, replies and hub items in every state, newest first */
    get: operations['listUserPosts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/registration-checks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List name changes, then registrations checked over a year ago */
    get: operations['listRegistrationChecks'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/users/{id}/confirm-registration': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Record that the register lists a member under their current name
     * @description A name that is not the member's current name gets version_conflict.
     */
    post: operations['confirmRegistration'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/users/{id}/suspend': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Suspend a member who is not a moderator */
    post: operations['suspendUser'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/users/{id}/reinstate': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reinstate a suspended member */
    post: operations['reinstateUser'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/audit-log': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List moderation actions, newest first */
    get: operations['listAuditEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Id: string;
    NullableId: string | null;
    /** Format: date-time */
    Timestamp: string;
    /** Format: date-time */
    NullableTimestamp: string | null;
    Version: number;
    /** @description The version that the user read. A mismatch is version_conflict, except in a retry. */
    ExpectedVersion: number;
    /** @description True overrides possible_patient_identifier. Nothing overrides patient_identifier. */
    IdentifiersReviewed: boolean;
    /** @enum {string} */
    Profession: 'doctor' | 'nurse' | 'pharmacist' | 'allied_health' | 'other';
    /** @enum {string} */
    Regulator: 'gmc' | 'nmc' | 'gphc' | 'hcpc' | 'other';
    /** @enum {string} */
    CareSetting: 'primary' | 'secondary' | 'both';
    /** @enum {string} */
    UserStatus: 'pending' | 'verified' | 'rejected' | 'suspended';
    /** @enum {string} */
    UserRole: 'member' | 'moderator';
    /** @enum {string} */
    DevicePlatform: 'ios' | 'android';
    /** @enum {string} */
    QueryState: 'open' | 'resolved';
    /** @enum {string} */
    HubItemType: 'research' | 'guideline' | 'clinical_study' | 'other';
    /** @enum {string} */
    TherapeuticArea:
      | 'cardiology'
      | 'dermatology'
      | 'diabetes_endocrinology'
      | 'emergency_care'
      | 'ent'
      | 'gastroenterology'
      | 'haematology'
      | 'infectious_diseases'
      | 'mental_health'
      | 'musculoskeletal'
      | 'neurology'
      | 'older_people'
      | 'oncology'
      | 'ophthalmology'
      | 'paediatrics'
      | 'palliative_care'
      | 'renal_urology'
      | 'respiratory'
      | 'womens_health'
      | 'other';
    /** @enum {string} */
    BookmarkTargetType: 'query' | 'databank' | 'hub';
    /** @enum {string} */
    ReportTargetType: 'query' | 'reply' | 'hub';
    /** @enum {string} */
    ReportReason:
      'patient_details' | 'unsafe_advice' | 'outdated' | 'abusive' | 'advertising' | 'other';
    /** @enum {string} */
    NotificationKind:
      | 'reply'
      | 'accepted'
      | 'verification'
      | 'report_outcome'
      | 'advice_notice'
      | 'moderation_alert'
      | 'help_request'
      | 'accept_reminder';
    /**
     * @description In order of severity.
     * @enum {string}
     */
    NoticeKind: 'correction' | 'superseded' | 'withdrawn';
    /**
     * @description The last of these values that applies to accepted advice.
     * @enum {string}
     */
    AdviceStatus: 'current' | 'correction' | 'superseded' | 'withdrawn' | 'hidden' | 'removed';
    /** @enum {string} */
    ApplicantWarning:
      | 'unusual_number_format'
      | 'profession_regulator_mismatch'
      | 'duplicate_registration_number'
      | 'previously_suspended';
    /** @enum {string} */
    IdentifierKind:
      | 'nhs_number'
      | 'date_of_birth'
      | 'hospital_number'
      | 'national_insurance_number'
      | 'person_name'
      | 'postcode'
      | 'street_address'
      | 'phone_number'
      | 'email_address';
    /** @enum {string} */
    AuditAction:
      | 'applicant_approved'
      | 'applicant_rejected'
      | 'registration_confirmed'
      | 'user_suspended'
      | 'user_reinstated'
      | 'moderator_promoted'
      | 'moderator_demoted'
      | 'reset_code_issued'
      | 'reports_dismissed'
      | 'content_removed'
      | 'content_erased'
      | 'entry_hidden'
      | 'entry_unhidden'
      | 'entry_category_changed'
      | 'notice_added'
      | 'notice_erased'
      | 'category_created'
      | 'category_updated'
      | 'category_deleted';
    /** @enum {string} */
    ErrorCode:
      | 'validation_failed'
      | 'invalid_one_time_code'
      | 'range_too_large'
      | 'invalid_credentials'
      | 'invalid_token'
      | 'not_verified'
      | 'forbidden'
      | 'self_acceptance_forbidden'
      | 'not_found'
      | 'duplicate_email'
      | 'duplicate_registration_number'
      | 'duplicate_category_name'
      | 'category_in_use'
      | 'query_not_open'
      | 'query_not_deletable'
      | 'user_status_conflict'
      | 'version_conflict'
      | 'id_conflict'
      | 'payload_too_large'
      | 'patient_identifier'
      | 'possible_patient_identifier'
      | 'rate_limited'
      | 'internal_error'
      | 'database_unavailable'
      | 'mail_not_configured';
    PersonName: string;
    /** @description Case-insensitive. A curly apostrophe is equivalent to a straight one. */
    Email: string;
    /** @description Never trimmed. A common password is rejected with the field rule commonPassword. */
    Password: string;
    CurrentPassword: string;
    /** @description Spaces and hyphens are removed before validation. From the fifth wrong code, invalid_one_time_code has the field rule attemptLimit. */
    OneTimeCode: string;
    /** @description Required when regulator is other, and ignored otherwise. */
    RegulatorName: string | null;
    /** @description Upper-cased, with spaces and hyphens removed, before validation. */
    RegistrationNumber: string;
    Specialty: string;
    CategoryName: string;
    SortOrder: number;
    QueryTitle: string;
    QueryBody: string;
    ConditionCodes: string[];
    ReplyBody: string;
    NoticeBody: string;
    HubItemTitle: string;
    HubItemSummary: string;
    HubItemUrl: string | null;
    ReportNote: string;
    /** @description The open reports that the moderator read. A mismatch gets version_conflict, whose field's rule is dismissed or actioned when they are already decided, and otherwise changed. */
    ReportIds: components['schemas']['Id'][];
    /** @description Changes with a target's text or open reports. A stale one gets version_conflict. */
    CaseDigest: string;
    ModerationReason: string;
    SearchText: string;
    RelatedSearchText: string;
    /** @description A draft's body. Its words weigh less than those of searchText. */
    RelatedBodyText: string;
    Error: {
      code: components['schemas']['ErrorCode'];
      /** @description Technical English. Never quotes members' text or secrets. */
      message: string;
      fields?: components['schemas']['FieldError'][];
    };
    FieldError: {
      name: string;
      message: string;
      /** @description The failed JSON Schema keyword, or a server rule such as commonPassword. */
      rule?: string;
      /** @description The identifier, or for lostSymbol and reversedDigits the words to retype. */
      matchedText?: string;
      identifierKind?: components['schemas']['IdentifierKind'];
      /** @enum {string} */
      hint?: 'separate_with_commas';
    };
    User: {
      id: components['schemas']['Id'];
      name: string;
      email: string;
      emailConfirmed: boolean;
      /** @description The address that replaces email when it is confirmed. */
      pendingEmail: string | null;
      profession: components['schemas']['Profession'];
      regulator: components['schemas']['Regulator'];
      regulatorName: string | null;
      registrationNumber: string;
      careSetting: components['schemas']['CareSetting'];
      specialty: string;
      status: components['schemas']['UserStatus'];
      role: components['schemas']['UserRole'];
      rejectReason: string | null;
      suspensionReason: string | null;
      /** @description The name under which a moderator verified the user. */
      verifiedName: string | null;
      /** @description Whether status is verified, and name differs from verifiedName by more than case, accents, spacing or punctuation. */
      isNameBeingChecked: boolean;
      /** @description When a moderator last approved or confirmed the registration. */
      registrationCheckedAt: components['schemas']['NullableTimestamp'];
      applicationVersion: components['schemas']['Version'];
      pushEnabled: {
        replies: boolean;
        accepted: boolean;
        helpRequests: boolean;
      };
      disclaimerAcceptedAt: components['schemas']['Timestamp'];
      appliedAt: components['schemas']['Timestamp'];
      createdAt: components['schemas']['Timestamp'];
    };
    Session: {
      token: string;
      user: components['schemas']['User'];
    };
    /** @description Null for a former member. */
    Author: {
      id: components['schemas']['Id'];
      name: string;
      profession: components['schemas']['Profession'];
      specialty: string;
      /** @description False while isNameBeingChecked is true. */
      isVerified: boolean;
      isNameBeingChecked: boolean;
    } | null;
    Category: {
      id: components['schemas']['Id'];
      name: string;
      sortOrder: number;
    };
    Condition: {
      code: string;
      title: string;
    };
    Query: {
      id: components['schemas']['Id'];
      revision: components['schemas']['Revision'];
      authorId: components['schemas']['NullableId'];
      author: components['schemas']['Author'];
      version: components['schemas']['Version'];
      title: string;
      body: string;
      searchMatch?: components['schemas']['SearchMatch'];
      categoryId: components['schemas']['NullableId'];
      categoryName: string | null;
      conditionTags: components['schemas']['Condition'][];
      careSetting: components['schemas']['CareSetting'];
      state: components['schemas']['QueryState'];
      replyCount: number;
      /** @description The replies whose notifications I have not read, or null for none. */
      newReplies: {
        count: number;
        /** @description The createdAt of the first of them. */
        since: components['schemas']['Timestamp'];
      } | null;
      /** @description Null while the query is open. */
      adviceStatus: components['schemas']['AdviceStatus'] | null;
      acceptedReplyId: components['schemas']['NullableId'];
      /** @description The last change to title or body. */
      editedAt: components['schemas']['NullableTimestamp'];
      createdAt: components['schemas']['Timestamp'];
      updatedAt: components['schemas']['Timestamp'];
    };
    CategorySubscriptions: {
      categoryIds: components['schemas']['Id'][];
    };
    MemberProfile: {
      id: components['schemas']['Id'];
      name: string;
      profession: components['schemas']['Profession'];
      /** @description The member's own description. */
      specialty: string;
      careSetting: components['schemas']['CareSetting'];
      regulator: components['schemas']['Regulator'];
      regulatorName: string | null;
      registrationCheckedAt: components['schemas']['NullableTimestamp'];
      isNameBeingChecked: boolean;
      /** @description Counts visible replies. */
      replyCount: number;
      /** @description Counts available Data Bank entries. */
      acceptedCount: number;
      /** @description Whether I blocked this member. */
      isBlocked: boolean;
      createdAt: components['schemas']['Timestamp'];
    };
    QueryDetail: components['schemas']['Query'] & {
      /** @description How many members got a help request. Null unless I am the author. */
      askedCount: number | null;
      isBookmarked: boolean;
      isAuthorBlocked: boolean;
      isSubscribed: boolean;
      /** @description False while the query is open, and when adviceStatus is hidden or removed. */
      isEntryAvailable: boolean;
    };
    /** @description Largest count first. Empty for advice that has a notice. */
    EndorsementTally: {
      profession: components['schemas']['Profession'];
      count: number;
    }[];
    Notice: {
      id: components['schemas']['Id'];
      entryId: components['schemas']['Id'];
      kind: components['schemas']['NoticeKind'];
      body: string;
      authorId: components['schemas']['NullableId'];
      author: components['schemas']['Author'];
      /** @enum {string} */
      authorRole: 'adviser' | 'moderator';
      createdAt: components['schemas']['Timestamp'];
    };
    /** @description Newest first. */
    Notices: components['schemas']['Notice'][];
    Reply: {
      id: components['schemas']['Id'];
      queryId: components['schemas']['Id'];
      authorId: components['schemas']['NullableId'];
      author: components['schemas']['Author'];
      authorProfession: components['schemas']['Profession'];
      body: string;
      accepted: boolean;
      /** @enum {string} */
      state: 'visible';
      version: components['schemas']['Version'];
      notices: components['schemas']['Notices'];
      /** @description True for an accepted reply whose entry a moderator hid. */
      isEntryHidden: boolean;
      endorsementCount: number;
      endorsements: components['schemas']['EndorsementTally'];
      isEndorsed: boolean;
      isAuthorBlocked: boolean;
      editedAt: components['schemas']['NullableTimestamp'];
      createdAt: components['schemas']['Timestamp'];
    };
    OwnReply: components['schemas']['Reply'] & {
      queryTitle: string;
      queryRevision: components['schemas']['Revision'];
    };
    DataBankEntry: {
      id: components['schemas']['Id'];
      revision: components['schemas']['Revision'];
      queryId: components['schemas']['Id'];
      replyId: components['schemas']['Id'];
      title: string;
      queryBody: string;
      adviceBody: string;
      queryAuthor: components['schemas']['Author'];
      adviceAuthorId: components['schemas']['NullableId'];
      adviceAuthor: components['schemas']['Author'];
      adviceAuthorProfession: components['schemas']['Profession'];
      categoryId: components['schemas']['NullableId'];
      categoryName: string | null;
      conditionTags: components['schemas']['Condition'][];
      keywords: string[];
      hidden: boolean;
      notices: components['schemas']['Notices'];
      replyVersion: components['schemas']['Version'];
      otherReplyCount: number;
      /** @description True when the advice was last written before the query's last edit. */
      predatesQueryEdit: boolean;
      endorsementCount: number;
      endorsements: components['schemas']['EndorsementTally'];
      isEndorsed: boolean;
      isBookmarked: boolean;
      acceptedAt: components['schemas']['Timestamp'];
    };
    /** @description Sorted, disjoint UTF-16 offsets. end is exclusive. */
    TextRanges: {
      start: number;
      end: number;
    }[];
    HighlightRanges: {
      title: components['schemas']['TextRanges'];
      excerpt: components['schemas']['TextRanges'];
    };
    /** @description Only in search results. It has no ranges when only a tag or a reply matches. */
    SearchMatch: {
      /** @description A passage of the body or summary, when that matches and the title does not. */
      excerpt: string | null;
      highlightRanges: components['schemas']['HighlightRanges'];
    };
    RelatedEntries: {
      items: components['schemas']['DataBankResult'][];
      /** @description Up to five names and spellings, other than those typed, that items matched by. */
      otherNames: string[];
    };
    DataBankResult: {
      id: components['schemas']['Id'];
      revision: components['schemas']['Revision'];
      queryId: components['schemas']['Id'];
      title: string;
      /** @description The start of the newest notice of the most severe kind. Without a notice, a short passage of the advice, or of the query when only that holds a match. */
      excerpt: string;
      highlightRanges: components['schemas']['HighlightRanges'];
      /** @description Only in GET /databank. True when the entry matches only because a search word of up to three characters starts a longer word. */
      isPrefixOnly?: boolean;
      notices: components['schemas']['Notices'];
      endorsementCount: number;
      adviceAuthorProfession: components['schemas']['Profession'];
      categoryId: components['schemas']['NullableId'];
      categoryName: string | null;
      acceptedAt: components['schemas']['Timestamp'];
    };
    HubItem: {
      id: components['schemas']['Id'];
      revision: components['schemas']['Revision'];
      authorId: components['schemas']['NullableId'];
      author: components['schemas']['Author'];
      version: components['schemas']['Version'];
      title: string;
      type: components['schemas']['HubItemType'];
      therapeuticArea: components['schemas']['TherapeuticArea'];
      summary: string;
      searchMatch?: components['schemas']['SearchMatch'];
      url: string | null;
      /** @enum {string} */
      state: 'visible';
      editedAt: components['schemas']['NullableTimestamp'];
      createdAt: components['schemas']['Timestamp'];
    };
    HubItemDetail: components['schemas']['HubItem'] & {
      isAuthorBlocked: boolean;
      isBookmarked: boolean;
    };
    /** @description Grows whenever the post's text, state, category, notices, replies or authorship change. */
    Revision: number;
    /** @description The same object as the detail route returns, or null when no longer available. */
    NullablePost:
      | components['schemas']['QueryDetail']
      | components['schemas']['DataBankEntry']
      | components['schemas']['HubItemDetail']
      | null;
    PostChange: {
      targetType: components['schemas']['BookmarkTargetType'];
      targetId: components['schemas']['Id'];
      target: components['schemas']['NullablePost'];
    };
    CalendarDate: string;
    /** @enum {string} */
    CodeTheme:
      | 'prioritise_people'
      | 'practise_effectively'
      | 'preserve_safety'
      | 'promote_professionalism_and_trust';
    /** @enum {string|null} */
    NullableCodeTheme:
      | 'prioritise_people'
      | 'practise_effectively'
      | 'preserve_safety'
      | 'promote_professionalism_and_trust'
      | null;
    /** @enum {string|null} */
    NullablePostType: 'query' | 'databank' | 'hub' | null;
    CpdTitle: string;
    CpdDurationMinutes: number;
    CpdLearning: string;
    CpdBenefit: string | null;
    /** @description What the user did in a post, oldest first. */
    CpdEvidence: {
      /** @enum {string} */
      action: 'asked' | 'replied' | 'advice_accepted' | 'resolved' | 'shared';
      occurredAt: components['schemas']['Timestamp'];
    }[];
    CpdRecord: {
      id: components['schemas']['Id'];
      /** @description Empty after the erasure of the post that it was copied from. */
      title: string;
      activityDate: components['schemas']['CalendarDate'];
      durationMinutes: components['schemas']['CpdDurationMinutes'];
      isParticipatory: boolean;
      learning: components['schemas']['CpdLearning'];
      benefit: components['schemas']['CpdBenefit'];
      codeTheme: components['schemas']['NullableCodeTheme'];
      targetType: components['schemas']['NullablePostType'];
      targetId: components['schemas']['NullableId'];
      isTitleCopied: boolean;
      evidence: components['schemas']['CpdEvidence'];
      version: components['schemas']['Version'];
      createdAt: components['schemas']['Timestamp'];
    };
    CpdSuggestion: {
      targetType: components['schemas']['BookmarkTargetType'];
      targetId: components['schemas']['Id'];
      title: string;
      /** @enum {string} */
      action: 'advice_accepted' | 'resolved';
      occurredAt: components['schemas']['Timestamp'];
    };
    Bookmark: {
      id: components['schemas']['Id'];
      userId: components['schemas']['Id'];
      targetType: components['schemas']['BookmarkTargetType'];
      targetId: components['schemas']['Id'];
      target: components['schemas']['NullablePost'];
      createdAt: components['schemas']['Timestamp'];
    };
    Notification: {
      id: components['schemas']['Id'];
      userId: components['schemas']['Id'];
      kind: components['schemas']['NotificationKind'];
      /** @enum {string|null} */
      outcome:
        | 'approved'
        | 'rejected'
        | 'reinstated'
        | 'dismissed'
        | 'deleted'
        | 'removed'
        | 'own_content_removed'
        | 'correction'
        | 'superseded'
        | 'withdrawn'
        | 'hidden'
        | 'restored'
        | 'edited'
        | 'urgent_report'
        | 'daily_summary'
        | null;
      /** @description Why a post was removed or urgently reported. */
      reason: components['schemas']['ReportReason'] | null;
      /** @enum {string} */
      targetType: 'query' | 'reply' | 'databank' | 'hub' | 'user';
      targetId: components['schemas']['Id'];
      replyId: components['schemas']['NullableId'];
      /** @description The headline, composed at read time. */
      text: string;
      /** @description What a tap opens (for a reply, its query), or null when no longer available. */
      target: {
        /** @enum {string} */
        type: 'query' | 'databank' | 'hub' | 'user' | 'reports' | 'moderation';
        id: components['schemas']['Id'];
        title: string | null;
      } | null;
      /** @description The query or hub item of an advice_notice, a report_outcome or a help_request, in any state. */
      subject: {
        /** @description Null once erased. Only its author gets a hidden or removed post's title. */
        title: string | null;
        categoryName: string | null;
        postedAt: components['schemas']['Timestamp'];
      } | null;
      read: boolean;
      createdAt: components['schemas']['Timestamp'];
    };
    Report: {
      id: components['schemas']['Id'];
      reporterId: components['schemas']['Id'];
      targetType: components['schemas']['ReportTargetType'];
      targetId: components['schemas']['Id'];
      reason: components['schemas']['ReportReason'];
      note: string | null;
      /** @enum {string} */
      state: 'open' | 'dismissed' | 'actioned';
      createdAt: components['schemas']['Timestamp'];
    };
    /** @description One target with all its open reports. */
    ReportedTarget: {
      targetType: components['schemas']['ReportTargetType'];
      targetId: components['schemas']['Id'];
      /** @description The query, or the query of a reply. */
      queryId: components['schemas']['NullableId'];
      /**
       * @description hidden is pending review, or a reply to a hidden or removed query; deleted is by its author.
       * @enum {string}
       */
      visibility: 'visible' | 'hidden' | 'deleted';
      /** @description For a reply, its query's title. Null when deleted. */
      title: string | null;
      /** @description The current text. Null when deleted. */
      body: string | null;
      url: string | null;
      author: components['schemas']['Author'];
      authorVerifiedName: string | null;
      canSuspendAuthor: boolean;
      /** @description False for the caller's own post while there is another moderator. */
      canDismiss: boolean;
      /** @description Whether an open report has the reason unsafe_advice or patient_details. */
      isUrgent: boolean;
      /** @description The Data Bank entry that holds this query or accepted reply. */
      entry: {
        id: components['schemas']['Id'];
        hidden: boolean;
        status: components['schemas']['AdviceStatus'];
      } | null;
      notices: components['schemas']['Notices'];
      caseDigest: components['schemas']['CaseDigest'];
      postedAt: components['schemas']['NullableTimestamp'];
      firstReportedAt: components['schemas']['Timestamp'];
      reportCount: number;
      reports: {
        id: components['schemas']['Id'];
        reason: components['schemas']['ReportReason'];
        note: string | null;
        /** @description The text as reported. */
        reportedText: string;
        isTextChanged: boolean;
        createdAt: components['schemas']['Timestamp'];
      }[];
    };
    RegistrationCheck: components['schemas']['User'] & {
      registerUrl: string | null;
      /** @description False for the caller's own registration while there is another moderator. */
      canConfirm: boolean;
    };
    ModeratedPost: {
      id: components['schemas']['Id'];
      type: components['schemas']['ReportTargetType'];
      queryId: components['schemas']['NullableId'];
      /** @description For a reply, its query's title. */
      title: string;
      body: string;
      url: string | null;
      version: components['schemas']['Version'];
      isAcceptedAdvice: boolean;
      notices: components['schemas']['Notices'];
      /** @enum {string} */
      visibility: 'visible' | 'hidden' | 'removed' | 'erased';
      createdAt: components['schemas']['Timestamp'];
    };
    Applicant: components['schemas']['User'] & {
      previousRejectReason: string | null;
      previouslyRejectedAt: components['schemas']['NullableTimestamp'];
      registerUrl: string | null;
      warnings: components['schemas']['ApplicantWarning'][];
    };
    BlockedUser: {
      id: components['schemas']['Id'];
      name: string;
      profession: components['schemas']['Profession'];
      specialty: string;
      /** @description False while isNameBeingChecked is true. */
      isVerified: boolean;
      isNameBeingChecked: boolean;
      blockedAt: components['schemas']['Timestamp'];
    };
    /** @description Users' names and posts' titles are not stored, but joined at read time. */
    AuditEvent: {
      id: components['schemas']['Id'];
      action: components['schemas']['AuditAction'];
      /** @description Null for an operator command. */
      moderatorId: components['schemas']['NullableId'];
      /** @description Null for an operator command or a former member. */
      moderatorName: string | null;
      /** @enum {string} */
      targetType: 'user' | 'query' | 'reply' | 'hub' | 'databank' | 'category';
      targetId: components['schemas']['Id'];
      /** @description The name of a user or category, or the title of visible content. */
      targetName: string | null;
      authorId: components['schemas']['NullableId'];
      /** @description The post's author, or an entry's adviser. Null for a former member. */
      authorName: string | null;
      queryId: components['schemas']['NullableId'];
      /** @description The post's thread, while its query is visible. */
      queryTitle: string | null;
      /** @description At the time of the action. */
      categoryName: string | null;
      /** @description Before the action. */
      previousCategoryName: string | null;
      /** @description Whether the action removed a post whose text is still stored. */
      isErasable: boolean;
      /** @description Free text for a user, and a ReportReason for a post. */
      reason: string | null;
      createdAt: components['schemas']['Timestamp'];
    };
  };
  responses: {
    /** @description The request was rejected or failed */
    Error: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
  };
  parameters: {
    Id: components['schemas']['Id'];
    /** @description The first date of the range, inclusive. */
    FromDate: components['schemas']['CalendarDate'];
    /** @description The last date of the range, inclusive. */
    ToDate: components['schemas']['CalendarDate'];
    /** @description nextCursor of the previous page. */
    Cursor: string;
    SearchText: components['schemas']['SearchText'];
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  registerUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          email: components['schemas']['Email'];
          password: components['schemas']['Password'];
          name: components['schemas']['PersonName'];
          profession: components['schemas']['Profession'];
          regulator: components['schemas']['Regulator'];
          regulatorName?: components['schemas']['RegulatorName'];
          registrationNumber: components['schemas']['RegistrationNumber'];
          careSetting: components['schemas']['CareSetting'];
          specialty: components['schemas']['Specialty'];
          /** @enum {boolean} */
          disclaimerAccepted: true;
        };
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  signIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          email: components['schemas']['Email'];
          password: components['schemas']['CurrentPassword'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  signOutOtherSessions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          email: components['schemas']['Email'];
        };
      };
    };
    responses: {
      /** @description Accepted */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  confirmPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          email: components['schemas']['Email'];
          oneTimeCode: components['schemas']['OneTimeCode'];
          password: components['schemas']['Password'];
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  getCurrentUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          name?: components['schemas']['PersonName'];
          specialty?: components['schemas']['Specialty'];
          careSetting?: components['schemas']['CareSetting'];
          pushEnabled?: {
            replies?: boolean;
            accepted?: boolean;
            helpRequests?: boolean;
          };
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  resubmitApplication: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          name: components['schemas']['PersonName'];
          profession: components['schemas']['Profession'];
          regulator: components['schemas']['Regulator'];
          regulatorName?: components['schemas']['RegulatorName'];
          registrationNumber: components['schemas']['RegistrationNumber'];
          careSetting: components['schemas']['CareSetting'];
          specialty: components['schemas']['Specialty'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  getEmailConfirmation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            isMailConfigured: boolean;
            /** @description Whether a code is queued or sent, is unexpired and has attempts left. */
            hasActiveCode: boolean;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  requestEmailConfirmation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Accepted */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  confirmEmail: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          oneTimeCode: components['schemas']['OneTimeCode'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  changeEmail: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          email: components['schemas']['Email'];
          currentPassword: components['schemas']['CurrentPassword'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  cancelEmailChange: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          currentPassword: components['schemas']['CurrentPassword'];
          password: components['schemas']['Password'];
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  exportAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            exportedAt: components['schemas']['Timestamp'];
            user: components['schemas']['User'];
          } & {
            [key: string]: Record<string, never>[];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  registerDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          token: string;
          platform: components['schemas']['DevicePlatform'];
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  unregisterDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  listCategories: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Category'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createCategory: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          name: components['schemas']['CategoryName'];
          sortOrder?: components['schemas']['SortOrder'];
        };
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Category'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteCategory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateCategory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          name?: components['schemas']['CategoryName'];
          sortOrder?: components['schemas']['SortOrder'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Category'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  reorderCategories: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          categoryIds: components['schemas']['Id'][];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Category'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  searchConditions: {
    parameters: {
      query?: {
        q?: components['parameters']['SearchText'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Condition'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listQueries: {
    parameters: {
      query?: {
        q?: components['parameters']['SearchText'];
        category?: components['schemas']['Id'];
        state?: components['schemas']['QueryState'];
        authorId?: components['schemas']['Id'];
        unanswered?: boolean;
        /** @description Lists only the categories in which I offer help. */
        subscribedCategories?: boolean;
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Query'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createQuery: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          id?: components['schemas']['Id'];
          title: components['schemas']['QueryTitle'];
          body: components['schemas']['QueryBody'];
          categoryId?: components['schemas']['NullableId'];
          careSetting: components['schemas']['CareSetting'];
          conditionCodes?: components['schemas']['ConditionCodes'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description Repeats an earlier request */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueryDetail'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueryDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  findRelatedQueries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          searchText: components['schemas']['RelatedSearchText'];
          bodyText?: components['schemas']['RelatedBodyText'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['QueryDetail'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  getQuery: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueryDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteQuery: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateQuery: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          title?: components['schemas']['QueryTitle'];
          body?: components['schemas']['QueryBody'];
          categoryId?: components['schemas']['NullableId'];
          careSetting?: components['schemas']['CareSetting'];
          conditionCodes?: components['schemas']['ConditionCodes'];
          expectedVersion?: components['schemas']['ExpectedVersion'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueryDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  acceptReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          replyId: components['schemas']['Id'];
          replyVersion: components['schemas']['Version'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueryDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  markQueryRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** @description The last reply that was shown. Later replies stay unread. */
          lastReplyId: components['schemas']['NullableId'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueryDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  createSubscription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  deleteSubscription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  listReplies: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Reply'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          id?: components['schemas']['Id'];
          body: components['schemas']['ReplyBody'];
          queryVersion?: components['schemas']['ExpectedVersion'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description Repeats an earlier request */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reply'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reply'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          body: components['schemas']['ReplyBody'];
          expectedVersion?: components['schemas']['ExpectedVersion'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reply'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  createEndorsement: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': {
          replyVersion?: components['schemas']['ExpectedVersion'];
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  deleteEndorsement: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  getCategorySubscriptions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CategorySubscriptions'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  replaceCategorySubscriptions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CategorySubscriptions'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CategorySubscriptions'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  getMemberProfile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberProfile'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listMemberAdvice: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['DataBankResult'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listOwnReplies: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['OwnReply'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  searchEntries: {
    parameters: {
      query?: {
        q?: components['parameters']['SearchText'];
        category?: components['schemas']['Id'];
        page?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['DataBankResult'][];
            nextPage: number | null;
            /** @description Respelled searches that have results, when this one has none. */
            suggestions: string[];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  findRelatedEntries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          searchText: components['schemas']['RelatedSearchText'];
          categoryId?: components['schemas']['NullableId'];
          bodyText?: components['schemas']['RelatedBodyText'];
          /** @description Omits what GET /databank lists for searchText with isPrefixOnly false. */
          excludeKeywordMatches?: boolean;
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RelatedEntries'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listNewestEntries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: {
              id: components['schemas']['Id'];
              revision: number;
            }[];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listEntriesRelatedToEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RelatedEntries'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  getEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DataBankEntry'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  updateEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          categoryId?: components['schemas']['Id'];
          hidden?: boolean;
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DataBankEntry'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  createNotice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          id?: components['schemas']['Id'];
          kind: components['schemas']['NoticeKind'];
          body: components['schemas']['NoticeBody'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description Repeats an earlier request */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Notice'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Notice'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  eraseNotice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  listHiddenEntries: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['DataBankEntry'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listHubItems: {
    parameters: {
      query?: {
        q?: components['parameters']['SearchText'];
        therapeuticArea?: components['schemas']['TherapeuticArea'];
        type?: components['schemas']['HubItemType'];
        authorId?: components['schemas']['Id'];
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['HubItem'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createHubItem: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          id?: components['schemas']['Id'];
          title: components['schemas']['HubItemTitle'];
          type: components['schemas']['HubItemType'];
          therapeuticArea: components['schemas']['TherapeuticArea'];
          summary: components['schemas']['HubItemSummary'];
          url?: components['schemas']['HubItemUrl'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description Repeats an earlier request */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HubItemDetail'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HubItemDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  getHubItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HubItemDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteHubItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateHubItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          title?: components['schemas']['HubItemTitle'];
          type?: components['schemas']['HubItemType'];
          therapeuticArea?: components['schemas']['TherapeuticArea'];
          summary?: components['schemas']['HubItemSummary'];
          url?: components['schemas']['HubItemUrl'];
          expectedVersion?: components['schemas']['ExpectedVersion'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HubItemDetail'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listPostChanges: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          targets: {
            targetType: components['schemas']['BookmarkTargetType'];
            targetId: components['schemas']['Id'];
            /** @description No post has revision 0, so 0 always returns the post. */
            revision: number;
          }[];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['PostChange'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listBookmarks: {
    parameters: {
      query?: {
        targetType?: components['schemas']['BookmarkTargetType'];
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Bookmark'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createBookmark: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          targetType: components['schemas']['BookmarkTargetType'];
          targetId: components['schemas']['Id'];
          /** @description Restores a removed bookmark's position. A future time becomes the current time. */
          createdAt?: components['schemas']['Timestamp'];
        };
      };
    };
    responses: {
      /** @description Repeats an earlier request */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Bookmark'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Bookmark'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteBookmark: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        targetType: components['schemas']['BookmarkTargetType'];
        targetId: components['schemas']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  listCpdRecords: {
    parameters: {
      query?: {
        /** @description The first date of the range, inclusive. */
        from?: components['parameters']['FromDate'];
        /** @description The last date of the range, inclusive. */
        to?: components['parameters']['ToDate'];
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
        /** @description The most records to return. The default is 20. */
        pageSize?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['CpdRecord'][];
            nextCursor: string | null;
            recordCount: number;
            totalMinutes: number;
            participatoryMinutes: number;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createCpdRecord: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          id?: components['schemas']['Id'];
          targetType?: components['schemas']['NullablePostType'];
          targetId?: components['schemas']['NullableId'];
          title: components['schemas']['CpdTitle'];
          activityDate: components['schemas']['CalendarDate'];
          durationMinutes: components['schemas']['CpdDurationMinutes'];
          isParticipatory: boolean;
          learning: components['schemas']['CpdLearning'];
          benefit?: components['schemas']['CpdBenefit'];
          codeTheme?: components['schemas']['NullableCodeTheme'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description Repeats an earlier request */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CpdRecord'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CpdRecord'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listCpdSuggestions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['CpdSuggestion'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  getCpdEvidence: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        targetType: components['schemas']['BookmarkTargetType'];
        targetId: components['schemas']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            evidence: components['schemas']['CpdEvidence'];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  exportCpdLog: {
    parameters: {
      query?: {
        /** @description The first date of the range, inclusive. */
        from?: components['parameters']['FromDate'];
        /** @description The last date of the range, inclusive. */
        to?: components['parameters']['ToDate'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': unknown;
        };
      };
      default: components['responses']['Error'];
    };
  };
  getCpdRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CpdRecord'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteCpdRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateCpdRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          title?: components['schemas']['CpdTitle'];
          activityDate?: components['schemas']['CalendarDate'];
          durationMinutes?: components['schemas']['CpdDurationMinutes'];
          isParticipatory?: boolean;
          learning?: components['schemas']['CpdLearning'];
          benefit?: components['schemas']['CpdBenefit'];
          codeTheme?: components['schemas']['NullableCodeTheme'];
          expectedVersion?: components['schemas']['ExpectedVersion'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CpdRecord'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Notification'][];
            nextCursor: string | null;
            unreadCount: number;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  markAllNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  markNotificationRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  listBlockedUsers: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['BlockedUser'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  blockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        userId: components['schemas']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  unblockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        userId: components['schemas']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  createReport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          targetType: components['schemas']['ReportTargetType'];
          targetId: components['schemas']['Id'];
          reason: components['schemas']['ReportReason'];
          note?: components['schemas']['ReportNote'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description Repeats an earlier request */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listReportedTargets: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ReportedTarget'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  dismissReports: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        targetType: components['schemas']['ReportTargetType'];
        targetId: components['schemas']['Id'];
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': {
          reportIds?: components['schemas']['ReportIds'];
          caseDigest?: components['schemas']['CaseDigest'];
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  removeReportedTarget: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        targetType: components['schemas']['ReportTargetType'];
        targetId: components['schemas']['Id'];
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': {
          reportIds?: components['schemas']['ReportIds'];
          caseDigest?: components['schemas']['CaseDigest'];
          expectedVersion?: components['schemas']['ExpectedVersion'];
          /** @description Told to the author. Defaults to the first open report's reason. */
          reason?: components['schemas']['ReportReason'];
          /** @description Also erases the text, its Data Bank copy, keywords and notices, its reports' notes, and copies of its title in CPD records. */
          eraseText?: boolean;
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  getModerationSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            applicantCount: number;
            oldestAppliedAt: components['schemas']['NullableTimestamp'];
            reportedTargetCount: number;
            urgentTargetCount: number;
            oldestReportedAt: components['schemas']['NullableTimestamp'];
            registrationCheckCount: number;
            nameChangeCount: number;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  getForumStatistics: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            queryCount: number;
            answeredQueryCount: number;
            medianWaitSeconds: number | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listApplicants: {
    parameters: {
      query?: {
        regulator?: components['schemas']['Regulator'];
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Applicant'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  approveApplicant: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          applicationVersion: components['schemas']['Version'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  rejectApplicant: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          applicationVersion: components['schemas']['Version'];
          reason: components['schemas']['ModerationReason'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  searchUsers: {
    parameters: {
      query?: {
        q?: components['parameters']['SearchText'];
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['User'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  getUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listUserPosts: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ModeratedPost'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listRegistrationChecks: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['RegistrationCheck'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  confirmRegistration: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          name: components['schemas']['PersonName'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  suspendUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          reason: components['schemas']['ModerationReason'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  reinstateUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          reason: components['schemas']['ModerationReason'];
          identifiersReviewed?: components['schemas']['IdentifiersReviewed'];
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  listAuditEvents: {
    parameters: {
      query?: {
        /** @description nextCursor of the previous page. */
        cursor?: components['parameters']['Cursor'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['AuditEvent'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
}
