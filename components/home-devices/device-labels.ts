import type { IconName } from '@/components/ui';
import type { HomeDeviceType } from '@/lib/api/generated/madang.schemas';
import type { DeviceStatus } from '@/lib/hooks/use-device-control';
import type { Tone } from '@/lib/theme';

export const deviceTypes: Record<HomeDeviceType, { icon: IconName; tone: Tone }> = {
  light: { icon: 'lightbulb-outline', tone: 'warning' },
  aircon: { icon: 'air-conditioner', tone: 'info' },
  heating: { icon: 'radiator', tone: 'danger' },
  plug: { icon: 'power-plug-outline', tone: 'primary' },
};

export const statusTones: Record<DeviceStatus, Tone> = {
  on: 'primary',
  off: 'neutral',
  pending: 'info',
  failed: 'danger',
  offline: 'neutral',
};

export function formatDeviceName({ room, name }: { room: string; name: string }): string {
  return `${room} ${name}`;
}
