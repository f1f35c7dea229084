/** Records a request that a phone would hand to another app, for the console and for tests. */
export async function recordDeviceAction(type: string, value?: string): Promise<void> {
  console.info(`[device] ${type}`, value ?? '');
  window.deviceActions = [...(window.deviceActions ?? []), { type, value }];
}
