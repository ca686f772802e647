// Browser entry. A wide window shows the workbench, whose phone frame loads
// this page again; a phone-sized window shows the app alone.
import { createRoot } from 'react-dom/client';
import { PreviewApp } from './PreviewApp';
import { applyWebCompatibility } from './webCompatibility';
import { Workbench } from './workbench/Workbench';

const MAX_PHONE_WIDTH = 600;

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

applyWebCompatibility();
createRoot(container).render(
  window.innerWidth > MAX_PHONE_WIDTH ? <Workbench /> : <PreviewApp />
);
