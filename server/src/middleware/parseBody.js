import express from 'express';
import { createPayloadTooLargeError } from '../errors.js';

// Express's parsers report an oversized body only after receiving all of it.
function limitContentLength(maxBytes) {
  return (request, response, next) => {
    if (Number(request.headers['content-length']) > maxBytes) {
      throw createPayloadTooLargeError(maxBytes);
    }
    next();
  };
}

export function parseJsonBody(maxBytes) {
  return [limitContentLength(maxBytes), express.json({ limit: maxBytes })];
}

export function parseJpegBody(maxBytes) {
  return [limitContentLength(maxBytes), express.raw({ type: 'image/jpeg', limit: maxBytes })];
}
