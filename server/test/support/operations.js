import { randomUUID } from 'node:crypto';
import { apiSpec, operations } from '../../src/common/openapi.js';

const DEFAULT_PATH_PARAMS = {
  id: randomUUID(),
  userId: randomUUID(),
  targetType: 'query',
  targetId: randomUUID(),
};

export function resolveReference(node) {
  if (!node?.$ref) {
    return node;
  }
  const [, , componentType, name] = node.$ref.split('/');
  return apiSpec.components[componentType][name];
}

/** Every operation in openapi.yaml, with a `route` for test titles and its input schemas. */
export const API_OPERATIONS = operations.map((operation) => ({
  ...operation,
  route: `${operation.method.toUpperCase()} ${operation.path}`,
  parameters: (operation.parameters ?? []).map(resolveReference),
  bodySchema: resolveReference(operation.requestBody?.content['application/json'].schema),
}));

/** Returns `[route, operation]` rows for `it.each`. */
export function listOperationCases(isIncluded = () => true) {
  return API_OPERATIONS.filter(isIncluded).map((operation) => [operation.route, operation]);
}

/** Starts a request. A path parameter that `pathParams` omits gets a valid value. */
export function requestOperation(agent, { method, path }, pathParams) {
  const values = { ...DEFAULT_PATH_PARAMS, ...pathParams };
  return agent[method](
    path.replaceAll(/{(\w+)}/g, (_match, name) => encodeURIComponent(values[name])),
  );
}
