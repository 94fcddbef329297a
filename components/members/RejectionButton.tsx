import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useDialogs } from '@/components/ui';
import type { Member } from '@/lib/api/generated/madang.schemas';
import { useRejectMember } from '@/lib/hooks/use-members';

type Props = { member: Member; onRejected?: () => void; className?: string };

/** Asks for the reason that the applicant will see. */
export function RejectionButton({ member, onRejected, className }: Props): ReactElement {
  const { t } = useTranslation();
  const { promptText } = useDialogs();
  const reject = useRejectMember(member.id);

  async function promptRejection(): Promise<void> {
    const isRejected = await promptText({
      title: t('members.rejectTitle', { name: member.name }),
      message: t('members.rejectMessage'),
      inputLabel: t('members.reason'),
      maxLength: 300,
      confirmLabel: t('members.reject'),
      destructive: true,
      onSubmit: reject.mutateAsync,
    });
    if (isRejected) onRejected?.();
  }

  return <Button variant="neutral" label={t('members.reject')} onPress={promptRejection} className={className} />;
}
