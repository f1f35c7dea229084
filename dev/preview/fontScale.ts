import { Dimensions } from 'react-native';

let currentFontScale = 1;

// A browser has no font scale, so react-native-web reports 1 after each measurement.
Dimensions.addEventListener('change', () => {
  Dimensions.get('window').fontScale = currentFontScale;
});

/** Simulates the system font scale, for `styles.css` and for `useWindowDimensions`. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  // A resize notifies the subscribers only if the stored dimensions differ from the measured ones.
  Dimensions.get('window').fontScale = 0;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
