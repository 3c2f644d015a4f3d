/** The entry point of the browser preview: the real app and API, with fakes for the hardware. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import App from '../App';
import { downloadInBrowser } from './fakes/browserDownload';
import { browserGallery } from './fakes/browserGallery';
import FakeDateTimePicker from './fakes/FakeDateTimePicker';
import { createFakePhotoCamera } from './fakes/fakePhotoCamera';
import FakeQrScanner from './fakes/FakeQrScanner';
import { createFakeServices } from './fakes/fakeServices';
import { drawSitePicture } from './fakes/sitePicture';
import { createSimulator } from './simulator/simulator';
import SimulatorPanel from './simulator/SimulatorPanel';

/**
 * Unlike a phone, a browser scrolls a clipping view to reveal a focused field, which displaces a
 * sheet that is still sliding in.
 */
function resetClippedScroll({ target }) {
  if (getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

async function startPreview() {
  const root = document.getElementById('root');
  root.addEventListener('scroll', resetClippedScroll, { capture: true });
  const simulator = createSimulator({ isOffline: !navigator.onLine });
  window.addEventListener('offline', () =>
    simulator.setState({ isOffline: true }),
  );
  window.addEventListener('online', () =>
    simulator.setState({ isOffline: false }),
  );
  // For the browser tests.
  window.simulator = simulator;

  const query = new URLSearchParams(location.search);
  const apiPort = query.get('apiPort') ?? document.body.dataset.apiPort;
  const services = {
    ...(await createFakeServices({
      simulator,
      apiBaseUrl: `http://${location.hostname}:${apiPort}`,
      fetch: request => fetch(request),
      openSocket: url => new WebSocket(url),
      onShare: downloadInBrowser,
      storage: createAsyncStorage('pestmark'),
      fileStorage: createAsyncStorage('pestmark-files'),
      keychainStorage: createAsyncStorage('pestmark-keychain'),
    })),
    gallery: browserGallery,
    PhotoCamera: createFakePhotoCamera(drawSitePicture),
    QrScanner: FakeQrScanner,
    dateTimePicker: { InlinePicker: FakeDateTimePicker },
  };

  AppRegistry.registerComponent('Preview', () => App);
  AppRegistry.runApplication('Preview', {
    rootTag: root,
    initialProps: { services },
  });
  const panel = document.getElementById('simulator');
  panel.hidden = query.has('hideSimulator');
  createRoot(panel).render(<SimulatorPanel simulator={simulator} />);
}

startPreview();
