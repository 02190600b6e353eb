import cors from 'cors';
import { DEFAULT_API_PORT } from '../ports';
import { buildDemoState } from './demoState';
import { startFakeApi } from './server';

void startFakeApi(buildDemoState(), {
  host: process.env.HOST,
  port: Number(process.env.PORT ?? DEFAULT_API_PORT),
  middleware: [cors({ exposedHeaders: 'ETag' })],
});
