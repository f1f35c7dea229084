export function GuidanceEffects(): null {
  return null;
}
