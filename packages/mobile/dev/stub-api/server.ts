// Entry of the stub API: canned JSON for every route of the app, with no database.
import { createStubServer } from './createStubServer';

const port = Number(process.env.PORT ?? 3000);

createStubServer().listen(port, 'localhost', () => {
  console.log(`The stub API is running. Any e-mail and password sign in.
  App preview   http://localhost:5173
  API           http://localhost:${port}
  Stub controls http://localhost:${port}/dev`);
});
