// SCAFFOLD
export function FeedScreen(): null {
  return null;
}
