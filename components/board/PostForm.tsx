import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen } from '@/components/community/DraftFormScreen';
import { ChipsField, TextField } from '@/components/form';
import { AttachmentsField, useAttachmentUpload } from '@/components/media';
import { Card } from '@/components/ui';
import { type Post, PostTopic } from '@/lib/api/generated/madang.schemas';
import { useSavePost } from '@/lib/hooks/use-board';
import { navigateBack } from '@/lib/utils/navigation';
import { postSchema } from '@/lib/validations/community';

/** Creates a post, or edits `post`. */
export function PostForm({ post }: { post?: Post }): ReactElement {
  const { t } = useTranslation();
  const save = useSavePost(!post);
  const { uploadAttachments, progress } = useAttachmentUpload();
  return (
    <DraftFormScreen
      draftKey={`post:${post?.id ?? 'new'}`}
      schema={postSchema}
      initialValues={
        post
          ? { id: post.id, topic: post.topic, text: post.text, photos: post.photoUrls }
          : { topic: 'general', text: '', photos: [] }
      }
      title={t(post ? 'board.edit' : 'board.create')}
      subtitle={t('community.nicknameHint')}
      submitLabel={t(post ? 'common.save' : 'board.publish')}
      onSubmit={async ({ photos, ...values }) => {
        await save.mutateAsync({ ...values, photoUrls: await uploadAttachments(photos, values.id) });
        navigateBack();
      }}
    >
      <Card>
        <ChipsField
          name="topic"
          label={t('board.fields.topic')}
          options={Object.values(PostTopic).map((value) => ({ value, label: t(`board.topics.${value}`) }))}
        />
        <TextField
          name="text"
          label={t('board.fields.text')}
          placeholder={t('board.fields.textPlaceholder')}
          multiline
        />
        <AttachmentsField name="photos" label={t('community.photos')} progress={progress} />
      </Card>
    </DraftFormScreen>
  );
}
