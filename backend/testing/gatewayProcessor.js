// A CARD_PROCESSOR module for the mock gateway.

export default function createProcessor({ gatewayUrl = process.env.GATEWAY_URL }) {
  const member =
    (method) =>
    async ({ signal, ...request }) => {
      const response = await fetch(`${gatewayUrl}/api/${method}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(request),
        signal,
      });
      if (!response.ok) throw new Error(`The gateway replied ${response.status}`);
      return response.json();
    };
  return {
    name: 'mock-gateway',
    open: member('open'),
    outcome: member('outcome'),
    close: member('close'),
    refund: member('refund'),
  };
}
