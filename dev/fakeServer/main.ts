// The entry point of the fake API server, which `npm run dev:fake` starts.
import { createFakeServer } from './createFakeServer';

const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 8080);

createFakeServer().listen(port, host, () => {
  console.log(`Failure switches: http://${host === '0.0.0.0' ? 'localhost' : host}:${port}`);
});
