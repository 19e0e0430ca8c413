import { ApiError, type FieldErrors } from '@rowrose/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** Also the answer for a record that the caller may not see, so that its existence is not revealed. */
export function createNotFoundError(recordName: string): ApiError {
  return new ApiError(404, `This ${recordName} no longer exists, or you do not have access to it.`);
}

export function createValidationError(fields: FieldErrors): ApiError {
  return new ApiError(422, Object.values(fields)[0], fields);
}

function convertToApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: FieldErrors = {};
    for (const issue of error.validation) {
      fields[issue.instancePath.slice(1).replaceAll('/', '.') || 'body'] ??=
        issue.message ?? 'This value is not valid.';
    }
    return createValidationError(fields);
  }
  if (statusCode >= 500) return null;
  return new ApiError(statusCode === 400 ? 422 : statusCode, message);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  if (apiError) {
    reply.status(apiError.status).send({ message: apiError.message, fields: apiError.fields });
    return;
  }
  request.log.error(error);
  reply.status(500).send({ message: 'Something went wrong on our side. Try again in a moment.' });
}
