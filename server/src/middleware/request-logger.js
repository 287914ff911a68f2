import pinoHttp from 'pino-http';

// Headers hold tokens and URLs hold search text, so a log line has only the route's pattern.
function describeRequest(request, response, { responseTime }) {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    userId: request.user?.id,
    responseTime,
  };
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: { req: () => undefined },
    wrapSerializers: false,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, logFields) =>
      describeRequest(request, response, logFields),
  });
}
