import type { Response } from 'express';

const MESSAGE_BY_STATUS = {
  400: 'Bad Request',
  401: 'Authorization Error',
  403: 'Forbidden',
  404: 'Record Not Found',
  429: 'Rate Limit Exceeded',
};

export function sendFault(
  response: Response,
  status: keyof typeof MESSAGE_BY_STATUS,
  resource: string,
  field: string,
  code = 'invalid',
): void {
  response
    .status(status)
    .json({ message: MESSAGE_BY_STATUS[status], errors: [{ resource, field, code }] });
}
