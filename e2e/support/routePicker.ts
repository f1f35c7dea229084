import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

import { SAMPLE_POSITION } from '../../dev/sampleTown';
import type { Stack } from '../../dev/stack';
import type { Device, LaunchOptions } from './device';

const ROUTE_SHELTER_NAME = 'Bayview Community Center';

export interface RouteShelter {
  id: string;
  lat: number;
  lon: number;
}

async function findShelter(stack: Stack, name: string): Promise<RouteShelter> {
  const [shelter] = await stack.query<RouteShelter>(
    'SELECT id, lat, lon FROM shelters WHERE name = $1',
    [name],
  );
  return shelter;
}

/** Launches the app on the shelter's detail screen. */
export async function launchShelterDetail(
  device: Device,
  stack: Stack,
  { name = ROUTE_SHELTER_NAME, ...options }: LaunchOptions & { name?: string } = {},
): Promise<RouteShelter> {
  const shelter = await findShelter(stack, name);
  await device.launch({ ...options, initialUrl: `nearhaven://shelters/${shelter.id}` });
  await device.page.getByRole('button', { name: 'Route', exact: true }).waitFor();
  return shelter;
}

export function openRoutePicker(device: Device): Promise<void> {
  return device.page.getByRole('button', { name: 'Route', exact: true }).click();
}

/** Waits until the driving route from the default position has a truthy, non-empty `field`. */
export async function waitForRouteField(
  stack: Stack,
  shelter: RouteShelter,
  field: 'traffic' | 'avoidedWarnings' | 'crossedWarnings',
): Promise<void> {
  const { lat, lon } = SAMPLE_POSITION;
  const url = `${stack.apiUrl}/route?mode=drive&fromLat=${lat}&fromLon=${lon}&toLat=${shelter.lat}&toLon=${shelter.lon}`;
  await expect
    .poll(async () => {
      const value = (await (await fetch(url)).json())[field];
      return Array.isArray(value) ? value.length : value;
    })
    .toBeTruthy();
}

/** A server reads this file once a test writes it. The path is unique to the test worker. */
export const SPEEDS_PATH = path.join(tmpdir(), `nearhaven-speeds-${process.pid}.csv`);
