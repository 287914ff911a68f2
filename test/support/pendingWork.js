// Counts the app's unfinished work, through the extension points of axios, TanStack and React.
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { getAdapter } from 'axios';
import { createRef, startTransition, useEffect, useImperativeHandle, useState } from 'react';
import { apiClient } from '../../api/http/client';

const sendHttpRequest = getAdapter('http');
const inFlightRequests = new Set();
const delayByTimer = new Map();
const renderProbeRef = createRef();

/** An axios adapter that counts a request from the moment at which the app sends it. */
export async function sendCountedRequest(config) {
  inFlightRequests.add(config);
  try {
    return await sendHttpRequest(config);
  } finally {
    inFlightRequests.delete(config);
  }
}

function clearTimer(timer) {
  clearTimeout(timer);
  delayByTimer.delete(timer);
}

function startTimer(callback, delay) {
  const timer = setTimeout(() => {
    delayByTimer.delete(timer);
    callback();
  }, delay).unref();
  delayByTimer.set(timer, delay);
  return timer;
}

apiClient.defaults.adapter = sendCountedRequest;
notifyManager.setScheduler((callback) => startTimer(callback, 0));
timeoutManager.setTimeoutProvider({
  setTimeout: startTimer,
  clearTimeout: clearTimer,
  setInterval,
  clearInterval,
});

/** Discards the work of an app that has been force-quit. */
export function clearPendingWork() {
  [...delayByTimer.keys()].forEach(clearTimer);
  inFlightRequests.clear();
}

export function countInFlightRequests() {
  return inFlightRequests.size;
}

/** Counts cache notifications, retries and saves, all of which have a delay of 0 in tests. */
export function countDueTimers() {
  return [...delayByTimer.values()].filter((delay) => delay === 0).length;
}

/** Renders beside the app. React commits its transition after every more urgent update. */
export function RenderProbe() {
  const [callbacks, setCallbacks] = useState([]);

  useImperativeHandle(renderProbeRef, () => ({ setCallbacks }));
  useEffect(() => callbacks.forEach((callback) => callback()), [callbacks]);
  return null;
}

/** Resolves once React has committed the pending updates and run their effects. */
export function waitForRender() {
  return new Promise((resolve) => {
    startTransition(() =>
      renderProbeRef.current.setCallbacks((callbacks) => [...callbacks, resolve]),
    );
  });
}
