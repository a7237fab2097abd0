const apiPort = (process.env.HTTP_ADDRESS ?? '127.0.0.1:8080').split(':').at(-1);

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const METRO_HOST = process.env.METRO_HOST ?? '127.0.0.1';
export const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
