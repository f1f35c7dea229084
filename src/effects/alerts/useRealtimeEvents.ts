import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sheltersChanged } from '../../store/realtimeActions';
import { refreshAlerts } from '../../store/refreshAlerts';
import { selectIsForeground } from '../../store/slices/deviceSlice';

/** Every client receives the same hints, so each one delays its requests by a random share of this. */
const MAX_HINT_DELAY_MS = 2_000;

/** Runs `task` after a random delay. Calls made during the delay share one run. */
function createJitteredTask(task: () => void): { schedule(): void; cancel(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      timer ??= setTimeout(() => {
        timer = undefined;
        task();
      }, Math.random() * MAX_HINT_DELAY_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}

/** Refreshes the data that a change hint or a push delivery concerns. */
export function useRealtimeEvents(): void {
  const dispatch = useAppDispatch();
  const { realtime, pushGateway } = useServices();
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const sheltersTask = createJitteredTask(() => dispatch(sheltersChanged()));
    const alertsTask = createJitteredTask(() => void dispatch(refreshAlerts()));
    const unsubscribe = realtime.subscribe(event => {
      // Hints sent before a connection opened are lost, so a connection counts as one.
      if (event.type === 'alertsChanged' || event.type === 'connected') {
        alertsTask.schedule();
      }
      if (event.type === 'sheltersChanged' || (event.type === 'connected' && event.isReconnect)) {
        sheltersTask.schedule();
      }
    });
    return () => {
      unsubscribe();
      sheltersTask.cancel();
      alertsTask.cancel();
    };
  }, [dispatch, isForeground, realtime]);

  useEffect(
    () =>
      pushGateway.subscribe(delivery => {
        if (delivery.alert) {
          void dispatch(refreshAlerts());
        }
      }),
    [dispatch, pushGateway],
  );
}
