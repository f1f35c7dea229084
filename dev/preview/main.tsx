import './styles.css';

import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';

import { App } from '../../src/App';
import { createBrowserServices } from '../services';

const services = createBrowserServices(window.previewOptions);
const root = createRoot(document.getElementById('root')!);

/** Passes a new object each time, so that every consumer reads the device settings again. */
function renderApp(): void {
  root.render(<App services={{ ...services }} />);
}

window.previewControls = {
  // Browsers have no system font scale, so `styles.css` enlarges the text.
  setFontScale(fontScale) {
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    Dimensions.get('window').fontScale = fontScale;
    renderApp();
  },
  setLanguage(language) {
    window.previewOptions.languageTags = [language];
    renderApp();
  },
};

renderApp();
