import type { ReactNode } from 'react';

import { AccountEffects } from './AccountEffects';
import { AlertsEffects } from './AlertsEffects';
import { CommunityEffects } from './CommunityEffects';
import { DeviceEffects } from './DeviceEffects';
import { GuidanceEffects } from './GuidanceEffects';
import { SheltersEffects } from './SheltersEffects';

/** The subscriptions and synchronization that run whichever screen is open. */
export function AppEffects(): ReactNode {
  return (
    <>
      <DeviceEffects />
      <AccountEffects />
      <SheltersEffects />
      <AlertsEffects />
      <CommunityEffects />
      <GuidanceEffects />
    </>
  );
}
