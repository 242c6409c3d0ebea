/** The ground that goes under text of each tone. */
export const TINTS = {
  neutral: 'bg-neutral-tint',
  good: 'bg-good-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  complaint: 'bg-complaint-tint',
};

export const SEND_STATUS_TONES = {
  queued: 'neutral',
  delivered: 'good',
  bounced: 'danger',
  complained: 'complaint',
  failed: 'warning',
};
