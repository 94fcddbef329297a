import BleManager, { BleState } from 'react-native-ble-manager';

let startup: Promise<void> | undefined;

/** Starts the library once: each start replaces its native manager. On iOS the first start shows the permission prompt. */
function startLibrary(): Promise<void> {
  startup ??= BleManager.start({ showAlert: false });
  return startup;
}

/** Reports the current state and each change, until the returned function is called. */
export function watchBleState(onChange: (state: BleState) => void): () => void {
  let lastState: BleState | undefined;
  let isStopped = false;
  // checkState also emits an event to every subscriber, so repeated states are dropped.
  const reportState = (state: BleState): void => {
    if (isStopped || state === lastState) return;
    lastState = state;
    onChange(state);
  };
  const subscription = BleManager.onDidUpdateState(({ state }) => reportState(state));
  // On iOS checkState never resolves before start. On Android start rejects on a phone without Bluetooth.
  startLibrary()
    .then(() => BleManager.checkState())
    .then(reportState, () => reportState(BleState.Unsupported));
  return () => {
    isStopped = true;
    subscription.remove();
  };
}
