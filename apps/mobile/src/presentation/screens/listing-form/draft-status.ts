export const DRAFT_STATUS_APPEARANCES = {
  editing: { tone: 'neutral', icon: 'pencil' },
  sending: { tone: 'primary', icon: 'cloud-upload' },
  queued: { tone: 'warning', icon: 'wifi-off' },
  failed: { tone: 'danger', icon: 'circle-alert' },
} as const;
