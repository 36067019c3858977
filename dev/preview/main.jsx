import {createRoot} from 'react-dom/client';
import App from '../../App';
import {setApiUrl} from '../../src/config/apiUrl';
import {openRoute} from '../../src/navigation/navigationRef';
import {createStandIns} from '../standIns';
import DesktopFrame from './DesktopFrame';
import './fonts.css';
import './phone.css';

const DESKTOP_MIN_WIDTH = 800;

setApiUrl(import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000');

// A browser cannot receive wellmet:// links, so Playwright opens screens through this.
window.openRoute = openRoute;

createRoot(document.getElementById('root')).render(
  window.innerWidth >= DESKTOP_MIN_WIDTH ? (
    <DesktopFrame />
  ) : (
    <>
      <App adapters={createStandIns()} />
      <div className="system-bars" aria-hidden />
    </>
  ),
);
