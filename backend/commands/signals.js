/** Lets a server finish the requests in flight before the process ends. */
export function closeOnSignal(server) {
  const signals = ['SIGINT', 'SIGTERM'];
  const close = () => {
    // With no listener left, a second signal ends the process at once.
    for (const signal of signals) process.off(signal, close);
    return server.close();
  };
  for (const signal of signals) process.on(signal, close);
}
