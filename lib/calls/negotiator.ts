import type { CallSignal } from '@/lib/api/generated/madang.schemas';

const ANSWER_TIMEOUT_MS = 3000;
const ICE_TIMEOUT_MS = 12_000;

/**
 * Offers, answers and candidates for one peer connection. Only the caller offers. Signals can be lost or reordered,
 * so each carries the number of its offer, and the caller offers again until the connection is up.
 */
export class Negotiator {
  private negotiation = 0;
  /** The negotiation that the remote description belongs to. */
  private appliedNegotiation = 0;
  private offerTime = -Infinity;
  private bufferedCandidates: CallSignal[] = [];

  constructor(
    private readonly connection: RTCPeerConnection,
    private readonly sendSignal: (signal: CallSignal) => void,
  ) {
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate) return;
      const position = { sdpMLineIndex: candidate.sdpMLineIndex ?? 0, negotiation: this.negotiation };
      sendSignal({ type: 'candidate', candidate: candidate.candidate, ...position });
    });
  }

  /** Sends the first offer, or restarts ICE when the previous offer has had its time. Call it while not connected. */
  async sendOfferIfDue(): Promise<void> {
    const timeoutMs = this.appliedNegotiation === this.negotiation ? ICE_TIMEOUT_MS : ANSWER_TIMEOUT_MS;
    if (Date.now() - this.offerTime < timeoutMs) return;
    this.offerTime = Date.now();
    const offer = await this.connection.createOffer({ iceRestart: this.negotiation > 0 });
    this.negotiation++;
    await this.connection.setLocalDescription(offer);
    this.sendSignal({ type: 'offer', sdp: offer.sdp, negotiation: this.negotiation });
  }

  /** Calls must not overlap, with each other or with sendOfferIfDue. */
  async receiveSignal(signal: CallSignal): Promise<void> {
    const { type, negotiation, sdp } = signal;
    if (type === 'candidate') {
      this.bufferedCandidates.push(signal);
    } else if (type === 'offer' && negotiation > this.negotiation) {
      await this.connection.setRemoteDescription({ type, sdp });
      this.negotiation = this.appliedNegotiation = negotiation;
      const answer = await this.connection.createAnswer();
      await this.connection.setLocalDescription(answer);
      this.sendSignal({ type: 'answer', sdp: answer.sdp, negotiation });
    } else if (type === 'answer' && negotiation === this.negotiation && negotiation > this.appliedNegotiation) {
      await this.connection.setRemoteDescription({ type, sdp });
      this.appliedNegotiation = negotiation;
    }
    await this.addBufferedCandidates();
  }

  private async addBufferedCandidates(): Promise<void> {
    const current = this.bufferedCandidates.filter(({ negotiation }) => negotiation === this.appliedNegotiation);
    this.bufferedCandidates = this.bufferedCandidates.filter(
      ({ negotiation }) => negotiation > this.appliedNegotiation,
    );
    // One unusable candidate must not fail the call.
    await Promise.allSettled(
      current.map(({ candidate, sdpMLineIndex }) => this.connection.addIceCandidate({ candidate, sdpMLineIndex })),
    );
  }
}
