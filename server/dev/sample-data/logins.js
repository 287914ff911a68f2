export const SAMPLE_PASSWORD = 'conferwell-dev-login';

/** A user in content/ whose `login` is one of these keys takes that email address. */
export const SAMPLE_EMAILS = {
  moderator: 'moderator@example.org',
  member: 'member@example.org',
  nurse: 'nurse@example.org',
  pending: 'pending@example.org',
  rejected: 'rejected@example.org',
  suspended: 'suspended@example.org',
};
