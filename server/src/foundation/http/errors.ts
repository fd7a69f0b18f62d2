import { httpStatusOf, problem, Refusal, type Problem } from '@incident/core/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function fromFramework(status: number): Problem {
  if (status === 413) return problem('too_large');
  if (status === 429) return problem('too_many_requests');
  return problem(status === 404 ? 'not_found' : 'malformed');
}

/** Every failure leaves as `{error: {code, message, field?}}`. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const send = (status: number, found: Problem) =>
    void reply
      .code(status)
      .removeHeader('content-disposition')
      .type('application/json')
      .send({ error: found });

  if (error instanceof Refusal) return send(httpStatusOf(error.problem.code), error.problem);
  const { statusCode = 500 } = error;
  // Hanging up on a client that is still sending shows it a broken connection instead of this answer.
  if (statusCode === 413) reply.removeHeader('connection');
  if (statusCode >= 400 && statusCode < 500) return send(statusCode, fromFramework(statusCode));
  // The route's pattern, not the address: that may hold a token.
  request.log.error(
    { err: error, method: request.method, route: request.routeOptions.url },
    'request failed',
  );
  send(500, problem('server_error'));
}
