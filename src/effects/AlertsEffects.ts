export function AlertsEffects(): null {
  return null;
}
