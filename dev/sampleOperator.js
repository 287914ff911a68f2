export const SAMPLE_OPERATOR = {
  name: 'Example Clinical Network',
  contactEmail: 'support@example.org',
  privacyNoticeUrl: 'https://example.org/privacy',
};
