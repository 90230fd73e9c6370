// SCAFFOLD
export function SafetyTipsScreen(): null {
  return null;
}
