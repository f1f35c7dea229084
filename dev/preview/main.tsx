import './styles.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createBrowserServices } from '../services';
import { previewControls } from './controls';

window.previewControls = previewControls;

const services = createBrowserServices(window.previewOptions);
createRoot(document.getElementById('root')!).render(<App services={services} />);
