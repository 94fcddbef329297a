import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { HomeDevice, HomeDeviceCommand } from '@/lib/api/generated/madang.schemas';
import { playHaptic } from '@/lib/utils/haptics';

import { useCommandHomeDevice } from './use-home-devices';
import { useOnline } from './use-online';

const SETPOINT_DEBOUNCE_MS = 700;
/** Where the stepper starts for a device that has not reported a setpoint. */
const INITIAL_SETPOINT = 24;

export type DeviceStatus = 'on' | 'off' | 'pending' | 'failed' | 'offline';

export type DeviceControl = {
  /** The requested state while a command is pending, and otherwise the reported one. */
  isOn: boolean;
  setpoint?: number;
  status: DeviceStatus;
  isDisabled: boolean;
  setOn: (isOn: boolean) => void;
  /** Taps in quick succession become one command. */
  stepSetpoint: (step: 1 | -1) => void;
};

export function getDeviceStatus(device: HomeDevice): DeviceStatus {
  if (!device.online) return 'offline';
  if (device.commandState !== 'idle') return device.commandState;
  return device.on ? 'on' : 'off';
}

export function useDeviceControl(device: HomeDevice): DeviceControl {
  const isPhoneOnline = useOnline();
  const { mutate, isPending: isSending, variables } = useCommandHomeDevice(device.id);
  const [draft, setDraft] = useState<HomeDeviceCommand>();
  const request = draft ?? (isSending ? variables : device.pendingCommand);
  const isOn = request?.on ?? device.on;
  const setpoint = request?.setpoint ?? device.setpoint;
  const status = request && device.online ? 'pending' : getDeviceStatus(device);

  function sendCommand(command: HomeDeviceCommand): void {
    setDraft(undefined);
    mutate(command);
  }

  const sendDraft = useEffectEvent(() => {
    if (draft) sendCommand(draft);
  });
  useEffect(() => {
    if (!draft) return undefined;
    const timer = setTimeout(() => sendDraft(), SETPOINT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  // Leaving the screen must not lose the last taps.
  useEffect(() => () => sendDraft(), []);

  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current === 'pending' && status === 'failed') playHaptic('error');
    previousStatusRef.current = status;
  }, [status]);

  function stepSetpoint(step: 1 | -1): void {
    if (!device.setpointRange) return;
    const { min, max } = device.setpointRange;
    const roundAgainstStep = step > 0 ? Math.floor : Math.ceil;
    const next = setpoint === undefined ? INITIAL_SETPOINT : roundAgainstStep(setpoint) + step;
    playHaptic('selection');
    setDraft({ on: isOn, setpoint: Math.min(max, Math.max(min, next)) });
  }

  return {
    isOn,
    setpoint,
    status,
    isDisabled: !isPhoneOnline || !device.online,
    setOn: (on) => sendCommand({ on, setpoint: request?.setpoint }),
    stepSetpoint,
  };
}
