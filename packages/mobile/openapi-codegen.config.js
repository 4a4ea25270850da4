// Generates the API's types and endpoints from the server's OpenAPI file: npm run generate:api.

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../server/openapi.json',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/generated.ts',
  exportName: 'generatedApi',
  // customEndpoints.ts defines uploadPhoto, because the generated one builds no FormData.
  filterEndpoints: name => name !== 'uploadPhoto',
  encodePathParams: true,
  useUnknown: true,
};
