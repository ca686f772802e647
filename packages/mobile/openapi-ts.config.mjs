// Generates the app's API types and response schemas from the server's OpenAPI file.
export default {
  input: '../server/openapi.json',
  output: 'src/services/generated',
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', requests: false, dates: { offset: true } },
  ],
};
