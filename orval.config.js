module.exports = {
  madang: {
    input: 'server/api/openapi.yaml',
    output: {
      target: 'lib/api/generated/madang.ts',
      client: 'axios-functions',
      mode: 'tags',
      clean: true,
      override: { mutator: { path: 'lib/api/client.ts', name: 'sendRequest' } },
    },
  },
};
