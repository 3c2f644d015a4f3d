export const UPLOAD_STATES = {
  queued: { label: 'Queued', icon: 'clock-outline', tone: 'warning' },
  uploading: {
    label: 'Uploading',
    icon: 'cloud-upload-outline',
    tone: 'primary',
  },
  uploaded: { label: 'Uploaded', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
};
