import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeAdapters } from '@/dev/adapters';
import { setPermission } from '@/dev/device';
import { clearSession } from '@/lib/api/session';
import { setAccountValue } from '@/lib/stores/account-storage';

import { FakeApi } from '../fake-api/server';
import { renderApp } from '../support/render-app';

async function renderHome(adapters) {
  const app = await renderApp(new FakeApi(), '/', { adapters });
  await screen.findByText('No notices yet');
  return app;
}

describe('notification delivery', () => {
  const createNotifications = () => ({ ...fakeAdapters.notifications, stopDelivery: jest.fn() });

  it('registers the phone of an applicant', async () => {
    const api = new FakeApi('applicant').on('PUT /me/push-token', () => undefined);
    setPermission('notifications', 'granted');

    await renderApp(api, '/waiting');

    await waitFor(() => expect(api.getRequests('PUT /me/push-token')).toHaveLength(1));
  });

  it('continues when the OS unmounts the app', async () => {
    const notifications = createNotifications();
    setPermission('notifications', 'granted');
    const app = await renderHome({ notifications });

    app.unmount();

    expect(notifications.stopDelivery).not.toHaveBeenCalled();
  });

  it('stops at sign-out', async () => {
    const notifications = createNotifications();
    await renderHome({ notifications });

    await act(clearSession);

    expect(notifications.stopDelivery).toHaveBeenCalledTimes(1);
  });
});

describe('draft photos', () => {
  function createPhotoStore(fileNames) {
    const photoStore = {
      fileNames,
      deletePhotos: (shouldDelete) =>
        (photoStore.fileNames = photoStore.fileNames.filter((name) => !shouldDelete(name))),
    };
    return photoStore;
  }

  beforeEach(() => setAccountValue('draft:post', { photos: [{ uri: 'file:///draft-photos/in-draft.jpg' }] }));

  it('keeps only those of a draft at launch', async () => {
    const photoStore = createPhotoStore(['in-draft.jpg', 'posted.jpg']);

    await renderHome({ photoStore });

    expect(photoStore.fileNames).toEqual(['in-draft.jpg']);
  });

  it('deletes all at sign-out', async () => {
    const photoStore = createPhotoStore(['in-draft.jpg']);
    await renderHome({ photoStore });

    await act(clearSession);

    expect(photoStore.fileNames).toEqual([]);
  });
});
