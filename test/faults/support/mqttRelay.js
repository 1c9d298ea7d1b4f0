import { once } from 'node:events';
import mqttPacket from 'mqtt-packet';
import { createWebSocketStream, WebSocket, WebSocketServer } from 'ws';

/** Relays MQTT to `brokerUrl` packet by packet, which duplicating a message requires. */
export async function startMqttRelay(brokerUrl) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const relay = { port: server.address().port, isDuplicating: false, close: () => server.close() };

  function forwardPackets(source, destination) {
    const parser = mqttPacket.parser().on('packet', (packet) => {
      const bytes = mqttPacket.generate(packet);
      destination.write(bytes);
      if (relay.isDuplicating && packet.cmd === 'publish') destination.write(bytes);
    });
    source.on('data', (chunk) => parser.parse(chunk));
    for (const eventName of ['end', 'error']) source.on(eventName, () => destination.destroy());
  }

  server.on('connection', (socket) => {
    const unitStream = createWebSocketStream(socket);
    const brokerStream = createWebSocketStream(new WebSocket(brokerUrl, 'mqtt'));
    forwardPackets(unitStream, brokerStream);
    forwardPackets(brokerStream, unitStream);
  });
  return relay;
}
