import { readFileSync } from 'node:fs';

import { createNavigationLauncher } from './navigationLauncher';
import { DETECTION_URLS } from './navigationUrls';

const destination = { lat: 21.3069, lon: -157.8583, name: 'Hall A&B #2' };
const origin = { lat: 21.3, lon: -157.85, name: 'My location' };
const POINT = '21.306900,-157.858300';
const NAME = 'Hall%20A%26B%20%232';
const OSMAND_ANDROID = `osmand.api://navigate?dest_lat=21.306900&dest_lon=-157.858300&dest_name=${NAME}`;
const ORGANIC_ROUTE = `om://route?sll=21.300000,-157.850000&saddr=My%20location&dll=${POINT}&daddr=${NAME}`;
const GOOGLE_ANDROID = `https://www.google.com/maps/dir/?api=1&destination=${POINT}`;

async function getOpenedUrl(appId, platform, request) {
  const openURL = jest.fn(async _url => {});
  await createNavigationLauncher(platform, { openURL }).openApp(appId, request);
  return openURL.mock.calls[0][0];
}

function listInstalledApps(platform, schemes) {
  const canOpenURL = async url => schemes.includes(url.split(':')[0]);
  return createNavigationLauncher(platform, { canOpenURL }).listInstalledApps();
}

function listSchemes(platform) {
  return Object.values(DETECTION_URLS).flatMap(urls =>
    urls[platform].map(url => url.split(':')[0]),
  );
}

test.each([
  ['appleMaps', 'ios', 'drive', `https://maps.apple.com/?daddr=${POINT}&dirflg=d`],
  ['appleMaps', 'ios', 'walk', `https://maps.apple.com/?daddr=${POINT}&dirflg=w`],
  ['googleMaps', 'ios', 'drive', `comgooglemaps://?daddr=${POINT}&directionsmode=driving`],
  ['googleMaps', 'ios', 'walk', `comgooglemaps://?daddr=${POINT}&directionsmode=walking`],
  ['googleMaps', 'android', 'drive', `${GOOGLE_ANDROID}&travelmode=driving&dir_action=navigate`],
  ['googleMaps', 'android', 'walk', `${GOOGLE_ANDROID}&travelmode=walking&dir_action=navigate`],
  ['waze', 'ios', 'drive', `waze://?ll=${POINT}&navigate=yes`],
  ['waze', 'android', 'drive', `waze://?ll=${POINT}&navigate=yes`],
  ['osmAnd', 'ios', 'drive', `https://osmand.net/map/navigate?end=${POINT}&profile=car`],
  ['osmAnd', 'ios', 'walk', `https://osmand.net/map/navigate?end=${POINT}&profile=pedestrian`],
  ['osmAnd', 'android', 'drive', `${OSMAND_ANDROID}&profile=car`],
  ['osmAnd', 'android', 'walk', `${OSMAND_ANDROID}&profile=pedestrian`],
  ['organicMaps', 'ios', 'drive', `${ORGANIC_ROUTE}&type=vehicle`],
  ['organicMaps', 'android', 'walk', `${ORGANIC_ROUTE}&type=pedestrian`],
  ['hereWeGo', 'ios', 'drive', `https://wego.here.com/r/mylocation/${POINT}?m=d`],
  ['hereWeGo', 'android', 'walk', `https://wego.here.com/r/mylocation/${POINT}?m=w`],
])(
  'acceptance check 10: %s on %s gets the coordinates for mode %s',
  async (appId, platform, mode, expectedUrl) => {
    expect(await getOpenedUrl(appId, platform, { mode, destination, origin })).toBe(expectedUrl);
  },
);

test('Organic Maps shows a pin when the origin is unknown', async () => {
  const url = await getOpenedUrl('organicMaps', 'ios', { mode: 'walk', destination, origin: null });

  expect(url).toBe(`om://map?v=1&ll=${POINT}&n=${NAME}`);
});

test('lists the apps whose scheme the device can open', async () => {
  const appIds = await listInstalledApps('ios', ['maps', 'here-location', 'https']);

  expect(appIds).toEqual(['appleMaps', 'hereWeGo']);
});

test('does not mistake OsmAnd for Google Maps on Android', async () => {
  const appIds = await listInstalledApps('android', ['osmand.api', 'google.navigation', 'geo']);

  expect(appIds).toEqual(['osmAnd']);
});

test('treats a rejected check as not installed', async () => {
  const canOpenURL = url =>
    url === 'waze://' ? Promise.resolve(true) : Promise.reject(new Error());

  const appIds = await createNavigationLauncher('ios', { canOpenURL }).listInstalledApps();

  expect(appIds).toEqual(['waze']);
});

test.each(listSchemes('ios'))('Info.plist declares the scheme %s', scheme => {
  expect(readFileSync('ios/Nearhaven/Info.plist', 'utf8')).toContain(`<string>${scheme}</string>`);
});

test.each(listSchemes('android'))('AndroidManifest.xml declares the scheme %s', scheme => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

  expect(manifest).toContain(`android:scheme="${scheme}"`);
});
