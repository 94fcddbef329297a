const mockStateListeners = new Set();
const mockStorage = new Map();
const mockManager = {
  start: jest.fn(),
  checkState: jest.fn(),
  scan: jest.fn(),
  stopScan: jest.fn(),
  onDiscoverPeripheral: jest.fn(),
  onStopScan: jest.fn(),
  onDidUpdateState: (listener) => {
    mockStateListeners.add(listener);
    return { remove: () => mockStateListeners.delete(listener) };
  },
};
const mockNative = { Platform: {}, AppState: {}, PermissionsAndroid: { check: jest.fn(), requestMultiple: jest.fn() } };

/** Loads the adapters afresh, as a launch of the app does. Only the storage survives. */
function launchApp(OS, Version = 34) {
  jest.resetModules();
  Object.assign(mockNative.Platform, { OS, Version });
  jest.doMock('react-native', () => mockNative);
  jest.doMock('react-native-ble-manager', () => ({
    ...jest.requireActual('../../node_modules/react-native-ble-manager/src/types'),
    __esModule: true,
    default: mockManager,
  }));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    getItem: async (key) => mockStorage.get(key) ?? null,
    setItem: async (key, value) => mockStorage.set(key, value),
    removeItem: async (key) => mockStorage.delete(key),
  }));
  return {
    ...jest.requireActual('@/lib/adapters/native/bluetooth-permission'),
    ...jest.requireActual('@/lib/adapters/native/beacons'),
  };
}

async function emitState(state) {
  await jest.advanceTimersByTimeAsync(0);
  mockManager.checkState.mockResolvedValue(state);
  mockStateListeners.forEach((listener) => listener({ state }));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockStorage.clear();
  mockStateListeners.clear();
  mockNative.AppState.currentState = 'active';
  mockNative.PermissionsAndroid.check.mockResolvedValue(false);
  [mockManager.start, mockManager.scan, mockManager.stopScan].forEach((call) => call.mockResolvedValue(undefined));
  mockManager.checkState.mockResolvedValue('on');
  mockManager.onDiscoverPeripheral.mockReturnValue({ remove: jest.fn() });
  mockManager.onStopScan.mockReturnValue({ remove: jest.fn() });
});

describe('Bluetooth permission', () => {
  it('does not prompt on iOS to read the status', async () => {
    expect(await launchApp('ios').bluetoothPermission.getStatus()).toBe('undetermined');
    expect(mockManager.start).not.toHaveBeenCalled();
  });

  it('waits on iOS until the user answers the prompt', async () => {
    mockManager.checkState.mockResolvedValue('unknown');
    const request = launchApp('ios').bluetoothPermission.request();

    await emitState('unauthorized');

    expect(await request).toBe('denied');
  });

  it('stays granted on iOS after a relaunch with the radio off', async () => {
    await launchApp('ios').bluetoothPermission.request();
    mockManager.checkState.mockResolvedValue('off');

    expect(await launchApp('ios').bluetoothPermission.getStatus()).toBe('granted');
  });

  it('is granted without a prompt before Android 12', async () => {
    expect(await launchApp('android', 30).bluetoothPermission.request()).toBe('granted');
    expect(mockNative.PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('also asks Android for the permission that a headset needs', async () => {
    mockNative.PermissionsAndroid.requestMultiple.mockResolvedValue({});

    await launchApp('android').bluetoothPermission.request();

    expect(mockNative.PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  it.each([
    ['denied', 'undetermined'],
    ['never_ask_again', 'denied'],
  ])('after the Android answer %s and a relaunch, is %s', async (answer, expectedStatus) => {
    mockNative.PermissionsAndroid.requestMultiple.mockResolvedValue({ 'android.permission.BLUETOOTH_SCAN': answer });
    await launchApp('android').bluetoothPermission.request();

    expect(await launchApp('android').bluetoothPermission.getStatus()).toBe(expectedStatus);
  });
});

describe('beacon scan', () => {
  async function startScan(beacons) {
    const listener = { onSample: jest.fn(), onScanningChange: jest.fn() };
    const stop = beacons.startScan(listener);
    await jest.advanceTimersByTimeAsync(0);
    return { ...listener, stop };
  }

  function emitFrame(frameType) {
    const bytes = [frameType, 0xee, ...Array(16).fill(0xab)];
    mockManager.onDiscoverPeripheral.mock.lastCall[0]({ rssi: -61, advertising: { serviceData: { feaa: { bytes } } } });
  }

  it('reports only Eddystone-UID frames', async () => {
    const { onSample } = await startScan(launchApp('android').beacons);

    emitFrame(0x20);
    emitFrame(0x00);

    expect(onSample.mock.calls).toEqual([[{ beaconId: 'ab'.repeat(16), rssi: -61 }]]);
  });

  it('restarts the filtered scan every 4 minutes until it is stopped', async () => {
    const { stop } = await startScan(launchApp('android').beacons);

    await jest.advanceTimersByTimeAsync(4 * 60_000);
    stop();
    await jest.advanceTimersByTimeAsync(10 * 60_000);

    expect(mockManager.scan.mock.calls.map(([options]) => options.serviceUUIDs)).toEqual([['feaa'], ['feaa']]);
  });

  it('starts at most five scans in 30 s on Android', async () => {
    const { beacons } = launchApp('android');

    for (let second = 0; second < 30; second++) {
      const { stop } = await startScan(beacons);
      await jest.advanceTimersByTimeAsync(1000);
      stop();
    }

    expect(mockManager.scan).toHaveBeenCalledTimes(5);
  });

  it('scans only while the radio is on', async () => {
    mockManager.checkState.mockResolvedValue('off');
    const { onScanningChange } = await startScan(launchApp('ios').beacons);

    await emitState('on');
    await emitState('off');

    expect(onScanningChange.mock.calls.flat()).toEqual([false, true, false]);
    expect(mockManager.scan).toHaveBeenCalledTimes(1);
  });

  it('reports a scan that failed to start, and retries it', async () => {
    mockManager.scan.mockRejectedValueOnce('No BLE scanner available');
    const { onScanningChange } = await startScan(launchApp('android').beacons);

    await jest.advanceTimersByTimeAsync(6500);

    expect(onScanningChange.mock.calls.flat()).toEqual([false, true]);
  });

  it('reports a scan that Android failed after accepting it, and retries it', async () => {
    const { onScanningChange } = await startScan(launchApp('android').beacons);

    mockManager.onStopScan.mock.lastCall[0]({ status: 2 });
    await jest.advanceTimersByTimeAsync(6500);

    expect(onScanningChange.mock.calls.flat()).toEqual([true, false, true]);
  });

  it('restarts after each discovery in the iOS background', async () => {
    await startScan(launchApp('ios').beacons);
    mockNative.AppState.currentState = 'background';

    emitFrame(0x00);
    await jest.advanceTimersByTimeAsync(500);

    expect(mockManager.scan).toHaveBeenCalledTimes(2);
  });
});
