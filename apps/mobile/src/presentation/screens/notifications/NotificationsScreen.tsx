// SCAFFOLD
export function NotificationsScreen(): null {
  return null;
}
