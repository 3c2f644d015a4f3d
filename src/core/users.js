export const ROLES = {
  technician: { label: 'Technician' },
  coordinator: { label: 'Coordinator' },
};

/** Returns `users` as the options of a SelectField, sorted by name. */
export function listUserOptions(users, getDetail = user => user.email) {
  return users
    .map(user => ({
      value: user.id,
      label: user.displayName,
      detail: getDetail(user),
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
