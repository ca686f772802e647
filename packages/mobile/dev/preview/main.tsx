// Browser entry. A wide window shows the workbench, whose phone frame loads
// this page again; a phone-sized window shows the app alone.
import { createRoot } from 'react-dom/client';

const MAX_PHONE_WIDTH = 600;

async function loadRootElement() {
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    const { Workbench } = await import('./workbench/Workbench');
    return <Workbench />;
  }
  const { PreviewApp } = await import('./PreviewApp');
  return <PreviewApp />;
}

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

void loadRootElement().then(element => createRoot(container).render(element));
