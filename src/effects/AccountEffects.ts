export function AccountEffects(): null {
  return null;
}
