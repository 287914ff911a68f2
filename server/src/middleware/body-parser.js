import express from 'express';
import { ApiError } from '../common/errors.js';

const MAX_BODY_BYTES = 64 * 1024;

export function createBodySizeError() {
  return new ApiError('payload_too_large', `request body exceeds ${MAX_BODY_BYTES} bytes`);
}

// express.json receives the whole of an oversized body before it reports the error.
function checkContentLength({ headers }, _response, next) {
  if (Number(headers['content-length']) > MAX_BODY_BYTES) {
    throw createBodySizeError();
  }
  next();
}

export function createBodyParser() {
  return [checkContentLength, express.json({ limit: MAX_BODY_BYTES })];
}
