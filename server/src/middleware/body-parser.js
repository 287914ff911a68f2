import express from 'express';
import { ApiError } from '../common/errors.js';

const MAX_BODY_BYTES = 64 * 1024;

export function createBodySizeError() {
  return new ApiError('payload_too_large', `request body exceeds ${MAX_BODY_BYTES} bytes`);
}

/** Enforces MAX_BODY_BYTES itself, because express.json reports it only after the last byte. */
export function createBodyParser() {
  const parseJson = express.json({ limit: MAX_BODY_BYTES });

  function readBody(request, response) {
    return new Promise((resolve, reject) => {
      parseJson(request, response, (error) => (error ? reject(error) : resolve()));
      let receivedByteCount = 0;
      request.on('data', (chunk) => {
        receivedByteCount += chunk.length;
        if (receivedByteCount > MAX_BODY_BYTES) {
          reject(createBodySizeError());
        }
      });
    });
  }

  return async function parseBody(request, response, next) {
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
      throw createBodySizeError();
    }
    await readBody(request, response);
    next();
  };
}
