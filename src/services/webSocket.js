export const webSocket = { openSocket: url => new WebSocket(url) };
