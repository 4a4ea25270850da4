// Generates the API's types and endpoints from the server's OpenAPI file: npm run generate:api.

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../server/openapi.json',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/generated.ts',
  exportName: 'generatedApi',
  encodePathParams: true,
  useUnknown: true,
};
