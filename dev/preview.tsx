import {createRoot} from 'react-dom/client';

import {DesktopPreview} from './desktop/DesktopPreview';
import {parsePreviewOptions} from './previewOptions';
import {startPreview} from './startPreview';

const DESKTOP_QUERY = '(min-width: 1100px) and (min-height: 500px)';

async function renderPage(container: Element): Promise<void> {
  const {search} = window.location;
  const options = parsePreviewOptions(search);
  const isFrameOff = new URLSearchParams(search).get('frame') === 'off';
  if (window.matchMedia(DESKTOP_QUERY).matches && !isFrameOff) {
    createRoot(container).render(<DesktopPreview />);
  } else {
    await startPreview(options, container);
  }
}

const root = document.querySelector('#root') ?? document.body;
renderPage(root).catch(error => {
  root.textContent = String(error);
  throw error;
});
