import './styles.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createBrowserServices } from '../services';
import { setFontScale } from './fontScale';

const services = createBrowserServices(window.previewOptions);
const root = createRoot(document.getElementById('root')!);

/** Passes a new object each time, so that every consumer reads the device settings again. */
function renderApp(): void {
  root.render(<App services={{ ...services }} />);
}

window.previewControls = {
  setFontScale,
  setLanguage(language) {
    window.previewOptions.languageTags = [language];
    renderApp();
  },
};

renderApp();
