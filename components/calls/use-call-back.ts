import type { Call } from '@/lib/api/generated/madang.schemas';
import { useStartCall } from '@/lib/hooks/use-calls';
import { useProfile } from '@/lib/hooks/use-profile';

/** Calls the other side of an earlier call with the office. */
export function useCallBack(): (call: Call, video: boolean) => void {
  const isResident = useProfile().access === 'resident';
  const { mutate } = useStartCall();
  return (call, video) => mutate(isResident ? { video } : { video, ...call.unit });
}
