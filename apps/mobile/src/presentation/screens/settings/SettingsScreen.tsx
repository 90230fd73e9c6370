// SCAFFOLD
export function SettingsScreen(): null {
  return null;
}
