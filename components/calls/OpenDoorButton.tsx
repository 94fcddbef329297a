import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Callout } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/error';
import { openCallDoor } from '@/lib/api/generated/calls';
import { useApiMutation } from '@/lib/hooks/use-api-mutation';
import { playHaptic } from '@/lib/utils/haptics';

/** Shows its own result, because the call screen covers the banners. */
export function OpenDoorButton({ callId }: { callId: string }): ReactElement {
  const { t } = useTranslation();
  const opening = useApiMutation({ mutationFn: openCallDoor, showsOwnError: true });
  const failure = opening.error
    ? getErrorMessage(opening.error)
    : opening.data?.result === 'failed' && t('calls.door.failed');
  return (
    <View className="gap-2" aria-live="polite">
      {opening.data?.result === 'opened' && (
        <Callout tone="success" icon="check-circle-outline" message={t('calls.door.opened')} />
      )}
      {failure && <Callout tone="danger" icon="alert-circle-outline" message={failure} />}
      <Button
        icon="door-open"
        label={t('calls.door.open')}
        loading={opening.isPending}
        onPress={() =>
          opening.mutate(callId, { onSettled: (data) => playHaptic(data?.result === 'opened' ? 'success' : 'error') })
        }
      />
    </View>
  );
}
