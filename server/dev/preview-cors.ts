import cors from 'cors';

/** Lets the browser preview call the API from another origin. A phone needs no CORS. */
export const previewCors = cors({ exposedHeaders: 'ETag', maxAge: 600 });
