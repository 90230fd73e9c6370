// SCAFFOLD
export function ReviewerScreen(): null {
  return null;
}
