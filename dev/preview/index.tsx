import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { DEFAULT_API_PORT } from '../ports';
import { previewServices } from './services';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const apiPort = Number(new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT);

suppressClickAfterDrag();
registerRootComponent(() => (
  <App services={previewServices} apiUrl={`http://${location.hostname}:${apiPort}`} />
));
