import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToEvents } from '../api/realtime/events';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../store/connectivityStore';
import { useSessionStore } from '../store/sessionStore';
import { useIsForeground } from './useIsForeground';

/** Holds the socket open while the app is online and in the foreground. */
export function useRealtimeEvents() {
  const cacheClient = useQueryClient();
  const { apiUrl } = useServices().config;
  const { minReconnectDelayMs } = useServices().durations;
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (!isOnline || !isForeground || isRestoring) {
      return undefined;
    }
    return subscribeToEvents(cacheClient, { apiUrl, token, minReconnectDelayMs });
  }, [cacheClient, apiUrl, token, minReconnectDelayMs, isOnline, isForeground, isRestoring]);
}
