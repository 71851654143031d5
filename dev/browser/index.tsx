import './reactNativeWebPolyfills';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { ArtworkDefinitions } from './ArtworkDefinitions';
import { createBrowserDependencies } from './browserDependencies';
import { loadFonts } from './loadFonts';
import { PhoneFrame } from './phone/PhoneFrame';
import { PhoneScreen } from './phone/PhoneScreen';

const MAX_PHONE_WIDTH = 500;

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    root.render(<PhoneFrame />);
    return;
  }

  const dependencies = createBrowserDependencies();
  const direction = dependencies.layoutDirection.getDirection();
  document.dir = direction;
  await loadFonts();
  root.render(
    <PhoneScreen direction={direction}>
      <ArtworkDefinitions />
      <App dependencies={dependencies} />
    </PhoneScreen>,
  );
}

void startPreview();
