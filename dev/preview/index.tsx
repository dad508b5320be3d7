import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {restoreSignIn} from '../restoreSignIn';
import {createPreviewServices} from './createPreviewServices';

/** `?email=ADDRESS&teamId=ID` opens the preview as that test login. */
async function startPreview() {
  const services = createPreviewServices();
  const parameters = new URLSearchParams(window.location.search);
  const email = parameters.get('email');
  if (email) {
    await restoreSignIn(services, email, parameters.get('teamId'));
    window.history.replaceState(null, '', '/');
  }
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} />,
  );
}

void startPreview();
