export function TransitionScreen(): null {
  return null;
}
