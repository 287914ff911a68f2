/** The `tone` and `icon` of each AdviceStatus, in ascending order of severity. */
export const ADVICE_STATUSES = {
  current: { tone: 'success', icon: 'checkmark-circle' },
  correction: { tone: 'warning', icon: 'alert-circle' },
  superseded: { tone: 'warning', icon: 'time' },
  withdrawn: { tone: 'danger', icon: 'close-circle' },
  hidden: { tone: 'warning', icon: 'eye-off' },
  removed: { tone: 'danger', icon: 'close-circle' },
};
