export function SheltersEffects(): null {
  return null;
}
