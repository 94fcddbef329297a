import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, IconButton, IconChip, Text, Touchable } from '@/components/ui';
import type { HomeDevice } from '@/lib/api/generated/madang.schemas';
import { type DeviceControl, useDeviceControl } from '@/lib/hooks/use-device-control';
import { toneColors, usePalette } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';
import { playHaptic } from '@/lib/utils/haptics';

import { deviceTypes, formatDeviceName, statusTones } from './device-labels';

type PartProps = { device: HomeDevice; control: DeviceControl };

function PowerIndicator({ control }: { control: DeviceControl }): ReactElement {
  const palette = usePalette();
  const color = control.isOn ? 'onAccent' : 'textSecondary';
  return (
    <View
      className={joinClasses(
        'h-10 w-10 items-center justify-center rounded-full',
        control.isOn ? 'bg-primary' : 'bg-surfaceMuted',
      )}
    >
      {control.status === 'pending' ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        <Icon name={control.status === 'offline' ? 'wifi-off' : 'power'} color={color} />
      )}
    </View>
  );
}

function PowerSwitch({ device, control, isWide }: PartProps & { isWide: boolean }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = deviceTypes[device.type];
  const { status, isOn } = control;
  const statusText =
    status === 'failed'
      ? t('homeDevices.failedState', { state: t(isOn ? 'homeDevices.status.on' : 'homeDevices.status.off') })
      : t(`homeDevices.status.${status}`);

  function togglePower(): void {
    playHaptic('selection');
    control.setOn(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={formatDeviceName(device)}
      aria-checked={isOn}
      accessibilityHint={statusText}
      disabled={control.isDisabled}
      onPress={togglePower}
      className={joinClasses('grow gap-3 p-4', isWide && 'flex-row items-center')}
    >
      <IconChip icon={icon} tone={isOn ? tone : 'neutral'} />
      <View className={joinClasses(isWide && 'flex-1')}>
        <Text strong>{device.name}</Text>
        <Text aria-live="polite" variant="caption" color={toneColors[statusTones[status]].foreground}>
          {statusText}
        </Text>
      </View>
      <View className={joinClasses(!isWide && 'absolute right-4 top-4')}>
        <PowerIndicator control={control} />
      </View>
    </Touchable>
  );
}

function SetpointStepper({ device, control, min, max }: PartProps & { min: number; max: number }): ReactElement {
  const { t } = useTranslation();
  const { setpoint, isDisabled, stepSetpoint } = control;
  const name = formatDeviceName(device);
  return (
    <View className="flex-row items-center justify-between border-t border-border px-3 py-0.5">
      <IconButton
        plain
        icon="minus"
        label={t('homeDevices.lower', { name })}
        disabled={isDisabled || (setpoint !== undefined && setpoint <= min)}
        onPress={() => stepSetpoint(-1)}
      />
      <Text
        tabular
        aria-live="polite"
        variant="section"
        maxFontSizeMultiplier={1.3}
        color={control.isOn ? 'text' : 'textSecondary'}
      >
        {setpoint === undefined ? '--°C' : `${setpoint}°C`}
      </Text>
      <IconButton
        plain
        icon="plus"
        label={t('homeDevices.raise', { name })}
        disabled={isDisabled || (setpoint !== undefined && setpoint >= max)}
        onPress={() => stepSetpoint(1)}
      />
    </View>
  );
}

/** A wide tile is one row high and spans the screen. */
export function DeviceTile({ device, isWide }: { device: HomeDevice; isWide: boolean }): ReactElement {
  const control = useDeviceControl(device);
  return (
    <View
      className={joinClasses(
        'grow overflow-hidden rounded-card border bg-surface',
        control.status === 'failed' ? 'border-danger' : 'border-border',
      )}
    >
      <PowerSwitch device={device} control={control} isWide={isWide} />
      {device.setpointRange && <SetpointStepper device={device} control={control} {...device.setpointRange} />}
    </View>
  );
}
