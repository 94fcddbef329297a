<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Madang fake intercom</title>
    <style>
      body {
        font: 16px/1.5 sans-serif;
        max-width: 28rem;
        margin: 2rem auto;
      }
      label,
      video {
        display: block;
        width: 100%;
        margin: 0.5rem 0;
      }
    </style>
  </head>
  <body>
    <h1>Fake intercom</h1>
    <p>Calls a household with this computer's camera, by the protocol in docs/intercom.md.</p>
    <form>
      <label>API address <input name="apiUrl" value="http://localhost:8080" /></label>
      <label>Device secret <input name="secret" value="device_madang-dev-intercom" /></label>
      <label>Building <input name="building" value="101" /></label>
      <label>Unit <input name="number" value="1203" /></label>
      <button>Call</button>
    </form>
    <p role="status"></p>
    <video autoplay muted></video>
    <audio autoplay></audio>
    <script type="module">
      const form = document.querySelector('form');
      const status = document.querySelector('[role=status]');

      async function postJson(path, body) {
        const headers = { Authorization: `Bearer ${form.secret.value}`, 'Content-Type': 'application/json' };
        const response = await fetch(form.apiUrl.value + path, { method: 'POST', headers, body: JSON.stringify(body) });
        if (!response.ok) throw new Error(await response.text());
        return response.status === 204 ? undefined : response.json();
      }

      function openSocket() {
        const socket = new WebSocket(`${form.apiUrl.value.replace(/^http/, 'ws')}/live`);
        return new Promise((resolve, reject) => {
          socket.onopen = () => socket.send(JSON.stringify({ token: form.secret.value }));
          socket.onmessage = () => resolve(socket);
          socket.onclose = () => reject(new Error('The WebSocket closed. Check the API address and the secret.'));
        });
      }

      async function runCall(socket, stream) {
        const input = {
          id: crypto.randomUUID(),
          video: true,
          building: form.building.value,
          number: form.number.value,
        };
        const { iceServers } = await postJson('/calls', input);
        const connection = new RTCPeerConnection({ iceServers });
        for (const track of stream.getTracks()) connection.addTrack(track, stream);
        connection.ontrack = ({ streams }) => (document.querySelector('audio').srcObject = streams[0]);
        socket.onmessage = (message) => {
          const signal = JSON.parse(message.data).data?.signal;
          if (signal?.type === 'answer') connection.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
          if (signal?.type === 'candidate') connection.addIceCandidate(signal);
        };
        // The offer is sent with all its candidates, and repeated until it is answered.
        await connection.setLocalDescription();
        do {
          await new Promise((resolve) => setTimeout(resolve, 1000));
          status.textContent = (await postJson(`/calls/${input.id}/heartbeat`)).status;
          if (status.textContent === 'active' && !connection.remoteDescription) {
            await postJson(`/calls/${input.id}/signals`, {
              type: 'offer',
              negotiation: 1,
              sdp: connection.localDescription.sdp,
            });
          }
        } while (['ringing', 'active'].includes(status.textContent));
        connection.close();
      }

      form.onsubmit = async (event) => {
        event.preventDefault();
        let socket, stream;
        try {
          socket = await openSocket();
          stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: true });
          document.querySelector('video').srcObject = stream;
          await runCall(socket, stream);
        } catch (error) {
          status.textContent = error.message;
        } finally {
          socket?.close();
          stream?.getTracks().forEach((track) => track.stop());
        }
      };
    </script>
  </body>
</html>
