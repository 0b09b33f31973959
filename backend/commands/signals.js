/** Lets a server finish the requests in flight before the process ends. */
export function closeOnSignal(server) {
  const signals = ['SIGINT', 'SIGTERM'];
  const close = async () => {
    // With no listener left, a second signal ends the process at once.
    for (const signal of signals) process.off(signal, close);
    await server.close();
    // A card processor's module may have left a connection or a timer open.
    process.exit();
  };
  for (const signal of signals) process.on(signal, close);
}
