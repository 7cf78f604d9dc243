export function CompareTray(): null {
  return null;
}
