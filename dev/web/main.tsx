// The entry point of the browser preview.
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { DevelopmentApp } from '../panel/DevelopmentApp';
import { browserServices } from './browserServices';

// End-to-end tests and screenshots show the app without the dev panel's handle.
const Root = import.meta.env.MODE === 'e2e' ? App : DevelopmentApp;

createRoot(document.getElementById('root')!).render(
  <Root services={browserServices} />,
);
