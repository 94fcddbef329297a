paths:
  /healthz:
    get:
      operationId: getLiveness
      x-access: [public]
      responses: { '200': { description: The process is running. } }
  /readyz:
    get:
      operationId: getReadiness
      x-access: [public]
      responses: { '200': { description: PostgreSQL answers. } }
