// SCAFFOLD
export function DealCompletionPrompt(): null {
  return null;
}
