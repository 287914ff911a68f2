const COSTS = ['none', 'read', 'bulk_read', 'search', 'export', 'write', 'auth', 'sign_in'];

function getDefaultCost({ method, access }) {
  if (access === 'public') {
    return method === 'get' ? 'none' : 'auth';
  }
  return method === 'get' ? 'read' : 'write';
}

/** Returns middleware that sets `request.cost`, which selects the request's limits, from x-cost. */
export function createCostClassifier(operation) {
  const cost = operation['x-cost'] ?? getDefaultCost(operation);
  if (!COSTS.includes(cost)) {
    throw new Error(`x-cost ${cost} is not one of ${COSTS}`);
  }
  const isSearchableList = cost === 'read' && operation.method === 'get';

  return function classifyRequest(request, _response, next) {
    request.cost = isSearchableList && request.query.q ? 'search' : cost;
    next();
  };
}
