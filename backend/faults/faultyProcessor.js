// A CARD_PROCESSOR for tests: the test processor, with the fault that PROCESSOR_FAULT names.
import { once } from 'node:events';

const die = () => process.kill(process.pid, 'SIGKILL') && new Promise(() => {});

export default function createProcessor({ createTestProcessor }) {
  const processor = createTestProcessor();
  const faults = {
    'dies before charging': die,
    'dies after charging': (payment) => processor.simulate(payment).then(die),
    async 'waits for SIGTERM'(payment) {
      const terminated = once(process, 'SIGTERM');
      console.log('Charging');
      await terminated;
      return processor.simulate(payment);
    },
  };
  return { ...processor, simulate: faults[process.env.PROCESSOR_FAULT] };
}
