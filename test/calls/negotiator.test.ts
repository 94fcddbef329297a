import { Negotiator } from '@/lib/calls/negotiator';

import { FakePeerConnection } from '../fake-api/webrtc';

function createNegotiator() {
  const connection = new FakePeerConnection();
  return { connection, negotiator: new Negotiator(connection, jest.fn()) };
}

beforeEach(() => jest.useFakeTimers());

it('buffers a candidate until the offer of its negotiation is applied', async () => {
  const { connection, negotiator } = createNegotiator();
  await negotiator.receiveSignal({ type: 'candidate', negotiation: 1, candidate: 'early', sdpMLineIndex: 0 });
  expect(connection.addIceCandidate).not.toHaveBeenCalled();

  await negotiator.receiveSignal({ type: 'offer', negotiation: 1, sdp: 'offer-sdp' });

  expect(connection.addIceCandidate.mock.calls).toEqual([[{ candidate: 'early', sdpMLineIndex: 0 }]]);
});

it('ignores the answer to a superseded offer', async () => {
  const { connection, negotiator } = createNegotiator();
  await negotiator.sendOfferIfDue();
  jest.advanceTimersByTime(3000);
  await negotiator.sendOfferIfDue();

  await negotiator.receiveSignal({ type: 'answer', negotiation: 1, sdp: 'late' });

  expect(connection.setRemoteDescription).not.toHaveBeenCalled();
});

it('gives an answered offer 12 seconds before it restarts ICE', async () => {
  const { connection, negotiator } = createNegotiator();
  await negotiator.sendOfferIfDue();
  await negotiator.receiveSignal({ type: 'answer', negotiation: 1, sdp: 'answer-sdp' });
  jest.advanceTimersByTime(11_999);
  await negotiator.sendOfferIfDue();
  expect(connection.createOffer).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(1);
  await negotiator.sendOfferIfDue();

  expect(connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
});
