import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { ConsoleApp } from './shell/console-app.tsx';
import './shell/fonts.css';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the ID "root"');

createRoot(container).render(
  <StrictMode>
    <ConsoleApp />
  </StrictMode>,
);
